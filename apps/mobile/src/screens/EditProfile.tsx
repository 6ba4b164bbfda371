/** Changes the account's own details. */
import { FormPhoto } from "../components/form/FormPhoto";
import { FormText } from "../components/form/FormText";
import { profileForm } from "../components/form/schemas";
import { SubmitButton } from "../components/form/SubmitButton";
import { UnsavedDraft } from "../components/form/UnsavedDraft";
import { useDraftForm } from "../components/form/useDraftForm";
import type { ScreenProps } from "../navigation/routes";
import { changeProfile } from "../state/thunks/account";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectMe } from "../state/selectors";
import { formCleared } from "../state/slices/drafts";
import { Page } from "../ui/Page";

export function EditProfile({ navigation }: ScreenProps<"EditProfile">) {
  const dispatch = useAppDispatch();
  const { email = "", name = "", phone = "", photoUrl = "" } = useAppSelector(selectMe) ?? {};
  const form = useDraftForm({
    draft: "profile",
    schema: profileForm(email),
    defaults: { email, name, phone, photoUrl, password: "", currentPassword: "" },
    async send(change) {
      await dispatch(changeProfile(change));
      dispatch(formCleared("profile"));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <Page
      testID="edit-profile-screen"
      title="Your details"
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <UnsavedDraft form={form} />
      <FormPhoto control={control} name="photoUrl" draft="profile" label="Your photo" />
      <FormText control={control} name="name" kind="name" label="Name" />
      <FormText control={control} name="phone" kind="phone" label="Phone" />
      <FormText control={control} name="email" kind="email" label="E-mail" />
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
    </Page>
  );
}
