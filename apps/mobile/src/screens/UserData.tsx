/** Creates the account. Full registration goes on to Vehicle Data once it is signed in. */
import { FormEmail } from "../components/form/FormEmail";
import { FormPage } from "../components/form/FormPage";
import { FormPhoto } from "../components/form/FormPhoto";
import { FormText } from "../components/form/FormText";
import { registrationForm } from "../components/form/schemas";
import { UnsavedDraft } from "../components/form/UnsavedDraft";
import { useDraftForm } from "../components/form/useDraftForm";
import { Hint } from "../components/Hint";
import type { ScreenProps } from "../navigation/routes";
import { useGuestStep } from "../navigation/useGuestStep";
import { register } from "../state/thunks/register";
import { useAppDispatch } from "../state/hooks";

export function UserData({ navigation, route }: ScreenProps<"UserData">) {
  const { withVehicle } = route.params;
  const dispatch = useAppDispatch();
  useGuestStep(route);
  const form = useDraftForm({
    draft: "registration",
    schema: registrationForm,
    defaults: { email: "", password: "", name: "", phone: "", photoUrl: "" },
    send: (details) => dispatch(register(details, withVehicle)),
  });
  const { control } = form;

  return (
    <FormPage
      testID="user-data-screen"
      title="Your details"
      subtitle={withVehicle ? "First you, then your vehicle." : "This is all it takes to order."}
      onBack={navigation.goBack}
      form={form}
      submitLabel="Create account"
    >
      <Hint id="user-data" />
      <UnsavedDraft form={form} />
      <FormEmail control={control} name="email" />
      <FormText control={control} name="password" kind="newPassword" label="Password" />
      <FormText control={control} name="name" kind="name" label="Name" />
      <FormText control={control} name="phone" kind="phone" label="Phone" />
      <FormPhoto form={form} name="photoUrl" label="Your photo" />
    </FormPage>
  );
}
