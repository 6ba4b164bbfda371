/** Asks for a reset code by mail. */
import { forgottenPasswordSchema } from "@ride-cargo/core";
import { FormText } from "../components/form/FormText";
import { SubmitButton } from "../components/form/SubmitButton";
import { useDraftForm } from "../components/form/useDraftForm";
import type { ScreenProps } from "../navigation/routes";
import { mailResetCode } from "../state/thunks/account";
import { useAppDispatch } from "../state/hooks";
import { Page } from "../ui/Page";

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
    <Page
      testID="forgot-password-screen"
      title="Forgot password"
      subtitle="We will e-mail you a code to set a new one."
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label="Send code" />}
    >
      <FormText
        control={form.control}
        name="email"
        kind="email"
        label="E-mail"
        onSubmitEditing={() => form.submit()}
      />
    </Page>
  );
}
