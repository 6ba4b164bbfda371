/** Creates the account. Full registration goes on to Vehicle Data once it is signed in. */
import { FormPhoto } from "../components/form/FormPhoto";
import { FormText } from "../components/form/FormText";
import { registrationForm } from "../components/form/schemas";
import { SubmitButton } from "../components/form/SubmitButton";
import { useDraftForm } from "../components/form/useDraftForm";
import { Hint } from "../components/Hint";
import type { ScreenProps } from "../navigation/routes";
import { register } from "../state/thunks/account";
import { useAppDispatch } from "../state/hooks";
import { Page } from "../ui/Page";

export function UserData({ navigation, route }: ScreenProps<"UserData">) {
  const { withVehicle } = route.params;
  const dispatch = useAppDispatch();
  const form = useDraftForm({
    draft: "registration",
    schema: registrationForm,
    defaults: { email: "", password: "", name: "", phone: "", photoUrl: "" },
    send: (details) => dispatch(register(details, withVehicle)),
  });
  const { control } = form;

  return (
    <Page
      testID="user-data-screen"
      title="Your details"
      subtitle={withVehicle ? "First you, then your vehicle." : "This is all it takes to order."}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label="Create account" />}
    >
      <Hint id="user-data" />
      <FormText control={control} name="email" kind="email" label="E-mail" />
      <FormText control={control} name="password" kind="newPassword" label="Password" />
      <FormText control={control} name="name" kind="name" label="Name" />
      <FormText control={control} name="phone" kind="phone" label="Phone" />
      <FormPhoto control={control} name="photoUrl" draft="registration" label="Your photo" />
    </Page>
  );
}
