/** E-mail and password. Also where a refused token leads. */
import { credentialsSchema } from "@ride-cargo/core";
import { FormPage } from "../components/form/FormPage";
import { FormText } from "../components/form/FormText";
import { useDraftForm } from "../components/form/useDraftForm";
import type { ScreenProps } from "../navigation/routes";
import { signIn } from "../state/thunks/account";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { Button } from "../ui/Button";

export function SignIn({ navigation, route }: ScreenProps<"SignIn">) {
  const dispatch = useAppDispatch();
  const expired = useAppSelector(({ session }) => session.me !== null);
  const form = useDraftForm({
    schema: credentialsSchema,
    defaults: { email: route.params?.email ?? "", password: "" },
    send: (credentials) => dispatch(signIn(credentials)),
  });

  return (
    <FormPage
      testID="sign-in-screen"
      title="Sign in"
      subtitle={
        expired ? "You were signed out. Sign in again to carry on where you were." : "Welcome back."
      }
      onBack={() => navigation.popTo("Welcome")}
      form={form}
      submitLabel="Sign in"
    >
      <FormText control={form.control} name="email" kind="email" label="E-mail" />
      <FormText
        control={form.control}
        name="password"
        kind="password"
        label="Password"
        onSubmitEditing={form.submit}
      />
      <Button
        kind="quiet"
        label="Forgot password?"
        onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues("email") })}
      />
    </FormPage>
  );
}
