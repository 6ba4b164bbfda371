/** A form whose text survives a restart, and whose refusals land beside their fields. */
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import { useStore } from "react-redux";
import type { z } from "zod";
import { isCallFailure } from "../../state/failures";
import { useAppDispatch, useAsyncAction } from "../../state/hooks";
import type { RootState } from "../../state/reducer";
import { formCleared, formEdited, type FormName } from "../../state/slices/drafts";

interface Options<Typed, Parsed> {
  /** Left out for forms that hold little but a password. */
  draft?: FormName;
  schema: z.ZodType<Parsed, Typed>;
  defaults: Typed;
  send(values: Parsed): Promise<unknown>;
}

export function useDraftForm<Typed extends FieldValues, Parsed>({
  draft,
  schema,
  defaults,
  send,
}: Options<Typed, Parsed>) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [saved, setSaved] = useState(draft && store.getState().drafts.forms[draft]);
  const form = useForm<Typed, unknown, Parsed>({
    defaultValues: { ...defaults, ...saved } as DefaultValues<Typed>,
    mode: "onChange",
    resolver: zodResolver(schema),
  });

  useEffect(() => {
    if (!draft) return;
    return form.subscribe({
      formState: { values: true },
      // Only the edited field, so that the others follow what the server holds.
      callback: ({ name, values }) =>
        name && dispatch(formEdited({ form: draft, values: { [name]: values[name] as unknown } })),
    });
  }, [form, draft, dispatch]);

  function discard() {
    form.reset(defaults);
    setSaved(undefined);
    if (draft) dispatch(formCleared(draft));
  }

  async function sendAndPlaceRefusals(values: Parsed) {
    try {
      await send(values);
    } catch (error) {
      const refused = Object.entries(isCallFailure(error) ? error.fields : {}).filter(
        ([field]) => field in defaults,
      );
      if (refused.length === 0) throw error;
      for (const [field, message] of refused)
        form.setError(field as Path<Typed>, { message }, { shouldFocus: true });
    }
  }

  const {
    run: submit,
    busy,
    failure,
  } = useAsyncAction(() => form.handleSubmit(sendAndPlaceRefusals)());
  return {
    control: form.control,
    trigger: form.trigger,
    getValues: form.getValues,
    restored: Object.keys(saved ?? {}).length > 0,
    discard,
    schema,
    submit,
    busy,
    failure,
  };
}

export type DraftForm<Typed extends FieldValues, Parsed> = ReturnType<
  typeof useDraftForm<Typed, Parsed>
>;
