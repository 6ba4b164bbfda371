/** A form whose text survives a restart, and whose refusals land beside their fields. */
import { zodResolver } from "@hookform/resolvers/zod";
import { useCallback, useEffect, useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type { z } from "zod";
import { isCallFailure } from "../../state/failures";
import { useAppDispatch, useAsyncAction, useSelectorOnce } from "../../state/hooks";
import { formCleared, formEdited, type FormName } from "../../state/slices/drafts";

interface Options<Typed, Parsed> {
  /** Left out for forms that hold little but a password. */
  draft?: FormName;
  schema: z.ZodType<Parsed, Typed>;
  defaults: Typed;
  /** `edited` holds only the fields that the user touched: the rest may have changed elsewhere. */
  send(values: Parsed, edited: Partial<Parsed>): Promise<unknown>;
}

export function useDraftForm<Typed extends FieldValues, Parsed extends FieldValues>({
  draft,
  schema,
  defaults,
  send,
}: Options<Typed, Parsed>) {
  const dispatch = useAppDispatch();
  const saved = useSelectorOnce((state) => (draft && state.drafts.forms[draft]) ?? {});
  const [restored, setRestored] = useState(
    Object.keys(saved).some((field) => saved[field] !== defaults[field]),
  );
  const edited = useRef(new Set(Object.keys(saved)));
  const photoReady = useRef<Promise<boolean>>(null);
  const form = useForm<Typed, unknown, Parsed>({
    defaultValues: { ...defaults, ...saved } as DefaultValues<Typed>,
    mode: "onChange",
    resolver: zodResolver(schema),
  });
  const { subscribe, trigger } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, name, values }) {
          if (type !== "change" || !name) return;
          edited.current.add(name);
          // Only the edited field, so that the others follow what the server holds.
          if (draft)
            dispatch(formEdited({ form: draft, values: { [name]: values[name] as unknown } }));
        },
      }),
    [subscribe, draft, dispatch],
  );

  const markMistakes = useCallback(
    () => void trigger([...edited.current] as Path<Typed>[]),
    [trigger],
  );
  useEffect(markMistakes, [markMistakes]);

  function discard() {
    form.reset(defaults);
    edited.current.clear();
    setRestored(false);
    if (draft) dispatch(formCleared(draft));
  }

  /** Sending waits for a photo that is being prepared, and is called off if that fails. */
  function waitForPhoto(preparing: Promise<void>) {
    photoReady.current = preparing.then(
      () => true,
      () => false,
    );
    return preparing.finally(() => (photoReady.current = null));
  }

  async function sendAndPlaceRefusals(values: Parsed) {
    const touched = Object.entries(values).filter(([field]) => edited.current.has(field));
    try {
      await send(values, Object.fromEntries(touched) as Partial<Parsed>);
    } catch (error) {
      const refused = Object.entries(isCallFailure(error) ? error.fields : {}).filter(
        ([field]) => field in defaults,
      );
      if (refused.length === 0) throw error;
      for (const [field, message] of refused) form.setError(field as Path<Typed>, { message });
    }
  }

  const { run, busy, failure } = useAsyncAction(async () => {
    if ((await photoReady.current) !== false) await form.handleSubmit(sendAndPlaceRefusals)();
  });

  return {
    control: form.control,
    getValues: form.getValues,
    draft,
    schema,
    restored,
    discard,
    markMistakes,
    waitForPhoto,
    submit: () => run(),
    busy,
    failure,
  };
}

export type DraftForm<Typed extends FieldValues, Parsed extends FieldValues> = ReturnType<
  typeof useDraftForm<Typed, Parsed>
>;
