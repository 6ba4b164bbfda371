/** Asks for a reset code by mail. */
import { forgottenPasswordSchema } from "@ride-cargo/core";
import { FormEmail } from "../components/form/FormEmail";
import { FormPage } from "../components/form/FormPage";
import { useDraftForm } from "../components/form/useDraftForm";
import type { ScreenProps } from "../navigation/routes";
import { mailResetCode } from "../state/thunks/account";
import { useAppDispatch } from "../state/hooks";

export function ForgotPassword({ navigation, route }: ScreenProps<"ForgotPassword">) {
  const dispatch = useAppDispatch();
  const form = useDraftForm({
    schema: forgottenPasswordSchema,
    defaults: route.params,
    async send(address) {
      await dispatch(mailResetCode(address));
      navigation.navigate("NewPassword", address);
    },
  });

  return (
    <FormPage
      testID="forgot-password-screen"
      title="Forgot password"
      subtitle="We will e-mail you a code to set a new one."
      onBack={navigation.goBack}
      form={form}
      submitLabel="Send code"
    >
      <FormEmail control={form.control} name="email" onSubmitEditing={form.submit} />
    </FormPage>
  );
}
