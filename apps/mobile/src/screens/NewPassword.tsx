/** Takes the mailed code and the new password. */
import { LIMITS, passwordResetSchema } from "@ride-cargo/core";
import { FormText } from "../components/form/FormText";
import { SubmitButton } from "../components/form/SubmitButton";
import { useDraftForm } from "../components/form/useDraftForm";
import type { ScreenProps } from "../navigation/routes";
import { resetPassword } from "../state/thunks/account";
import { useAppDispatch } from "../state/hooks";
import { Page } from "../ui/Page";

export function NewPassword({ navigation, route }: ScreenProps<"NewPassword">) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const form = useDraftForm({
    schema: passwordResetSchema,
    defaults: { email, code: "", password: "" },
    async send(reset) {
      await dispatch(resetPassword(reset));
      // A fresh form: the one left behind holds the old password and its refusal.
      navigation.reset({
        index: 1,
        routes: [{ name: "Welcome" }, { name: "SignIn", params: { email } }],
      });
    },
  });

  return (
    <Page
      testID="new-password-screen"
      title="New password"
      subtitle={`If ${email} has an account, a code is on its way. It works for ${LIMITS.resetCodeMinutes} minutes; go back to ask for another.`}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label="Set password" />}
    >
      <FormText control={form.control} name="code" kind="code" label="Code" />
      <FormText control={form.control} name="password" kind="newPassword" label="New password" />
    </Page>
  );
}
