/** Changes the account's own details. */
import { FormEmail } from "../components/form/FormEmail";
import { FormPage } from "../components/form/FormPage";
import { FormPhoto } from "../components/form/FormPhoto";
import { FormText } from "../components/form/FormText";
import { profileForm } from "../components/form/schemas";
import { UnsavedDraft } from "../components/form/UnsavedDraft";
import { useDraftForm } from "../components/form/useDraftForm";
import type { ScreenProps } from "../navigation/routes";
import { changeProfile } from "../state/thunks/account";
import { useAppDispatch, useSelectorOnce } from "../state/hooks";
import { selectMe } from "../state/selectors";
import { formCleared } from "../state/slices/drafts";

export function EditProfile({ navigation }: ScreenProps<"EditProfile">) {
  const dispatch = useAppDispatch();
  const { email = "", name = "", phone = "", photoUrl = "" } = useSelectorOnce(selectMe) ?? {};
  const form = useDraftForm({
    draft: "profile",
    schema: profileForm({ email, phone }),
    defaults: { email, name, phone, photoUrl, password: "", currentPassword: "" },
    async send(_, edited) {
      await dispatch(changeProfile(edited));
      dispatch(formCleared("profile"));
      if (navigation.isFocused()) navigation.popTo("Tabs");
    },
  });
  const { control } = form;

  return (
    <FormPage
      testID="edit-profile-screen"
      title="Your details"
      onBack={navigation.goBack}
      form={form}
      submitLabel="Save"
    >
      <UnsavedDraft form={form} />
      <FormPhoto form={form} name="photoUrl" label="Your photo" />
      <FormText control={control} name="name" kind="name" label="Name" />
      <FormText control={control} name="phone" kind="phone" label="Phone" />
      <FormEmail control={control} name="email" />
      <FormText
        control={control}
        name="password"
        kind="newPassword"
        label="New password (optional)"
      />
      <FormText
        control={control}
        name="currentPassword"
        kind="password"
        label="Current password"
        help="Needed only to change your e-mail or password"
      />
    </FormPage>
  );
}
