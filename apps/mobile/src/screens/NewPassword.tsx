/** Takes the mailed code and the new password. */
import { LIMITS, passwordResetSchema } from "@ride-cargo/core";
import { FormPage } from "../components/form/FormPage";
import { FormText } from "../components/form/FormText";
import { useDraftForm } from "../components/form/useDraftForm";
import type { ScreenProps } from "../navigation/routes";
import { useGuestStep } from "../navigation/useGuestStep";
import { resetPassword } from "../state/thunks/account";
import { useAppDispatch } from "../state/hooks";
import { Button } from "../ui/Button";

export function NewPassword({ navigation, route }: ScreenProps<"NewPassword">) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  useGuestStep(route);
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
    <FormPage
      testID="new-password-screen"
      title="New password"
      subtitle={`If ${email} has an account, a code was sent there. It works for ${LIMITS.resetCodeMinutes} minutes.`}
      onBack={navigation.goBack}
      form={form}
      submitLabel="Set password"
    >
      <FormText control={form.control} name="code" kind="code" label="Code" />
      <FormText control={form.control} name="password" kind="newPassword" label="New password" />
      <Button kind="quiet" label="Ask for a new code" onPress={navigation.goBack} />
    </FormPage>
  );
}
