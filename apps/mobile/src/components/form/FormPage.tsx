import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Page, type PageProps } from "../../ui/Page";
import { SubmitButton } from "./SubmitButton";
import type { DraftForm } from "./useDraftForm";

/** What Android's back button and iOS's swipe dispatch. The app's own moves go through. */
const GOING_BACK = ["GO_BACK", "POP"];

interface Props<Typed extends FieldValues, Parsed extends FieldValues> extends PageProps {
  form: DraftForm<Typed, Parsed>;
  submitLabel: string;
  submitDisabled?: boolean;
  /** Above the button. `footer` goes under it. */
  summary?: ReactNode;
}

/** Every form's page. While it is being sent nothing on it can be changed, and it can't be left. */
export function FormPage<Typed extends FieldValues, Parsed extends FieldValues>({
  form,
  submitLabel,
  submitDisabled,
  summary,
  footer,
  ...page
}: Props<Typed, Parsed>) {
  const navigation = useNavigation();
  usePreventRemove(form.busy, ({ data: { action } }) => {
    if (!GOING_BACK.includes(action.type)) navigation.dispatch(action);
  });

  return (
    <Page
      {...page}
      busy={form.busy}
      footer={
        <>
          {summary}
          <SubmitButton form={form} label={submitLabel} disabled={submitDisabled} />
          {footer}
        </>
      }
    />
  );
}
