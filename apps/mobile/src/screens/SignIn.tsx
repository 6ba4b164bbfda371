/** E-mail and password. Also where a refused token leads. */
import { credentialsSchema } from "@ride-cargo/core";
import { memo } from "react";
import { FormText } from "../components/form/FormText";
import { SubmitButton } from "../components/form/SubmitButton";
import { useDraftForm } from "../components/form/useDraftForm";
import type { ScreenProps } from "../navigation/routes";
import { signIn } from "../state/commands/account";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { Button } from "../ui/Button";
import { Page } from "../ui/Page";
import { useSteadyCallback } from "../ui/useSteadyCallback";

export function SignIn({ navigation, route }: ScreenProps<"SignIn">) {
  const back = useSteadyCallback(() => navigation.popTo("Welcome"));
  const forgot = useSteadyCallback((email: string) =>
    navigation.navigate("ForgotPassword", { email }),
  );
  return <SignInForm email={route.params?.email ?? ""} onBack={back} onForgot={forgot} />;
}

interface Props {
  email: string;
  onBack(): void;
  onForgot(email: string): void;
}

const SignInForm = memo(function SignInForm({ email, onBack, onForgot }: Props) {
  const dispatch = useAppDispatch();
  const expired = useAppSelector(({ session }) => session.me !== null);
  const form = useDraftForm({
    schema: credentialsSchema,
    defaults: { email, password: "" },
    send: (credentials) => dispatch(signIn(credentials)),
  });
  const submit = useSteadyCallback(() => form.submit());

  return (
    <Page
      testID="sign-in-screen"
      title="Sign in"
      subtitle={
        expired ? "You were signed out. Sign in again to carry on where you were." : "Welcome back."
      }
      onBack={onBack}
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <FormText control={form.control} name="email" kind="email" label="E-mail" />
      <FormText
        control={form.control}
        name="password"
        kind="password"
        label="Password"
        onSubmitEditing={submit}
      />
      <Button
        kind="quiet"
        label="Forgot password?"
        onPress={() => onForgot(form.getValues("email"))}
      />
    </Page>
  );
});
