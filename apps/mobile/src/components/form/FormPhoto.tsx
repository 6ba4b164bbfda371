import { useEffect, useEffectEvent, useState } from "react";
import { useController, type FieldValues, type Path } from "react-hook-form";
import { View } from "react-native";
import type { PhotoSource } from "../../services/types";
import { pickPhoto, recoverPhoto } from "../../state/thunks/photos";
import { useAppDispatch, useAppSelector, useAsyncAction } from "../../state/hooks";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { CameraIcon, ImagePlusIcon, XIcon, type LucideIcon } from "../../ui/icons";
import { Labelled } from "../../ui/Labelled";
import { Pressable } from "../../ui/Pressable";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { Photo } from "../Photo";
import { useSettingsAction } from "../useSettingsAction";
import type { DraftForm } from "./useDraftForm";

const DENIED = {
  camera: "Camera access is denied. Allow it in settings, or use the gallery.",
  gallery: "Photo access is denied. Allow it in settings, or use the camera.",
} as const;

interface Props<Typed extends FieldValues, Parsed extends FieldValues> {
  form: DraftForm<Typed, Parsed>;
  name: Path<Typed>;
  label: string;
  removable?: boolean;
}

export function FormPhoto<Typed extends FieldValues, Parsed extends FieldValues>({
  form: { control, draft, waitForPhoto },
  name,
  label,
  removable,
}: Props<Typed, Parsed>) {
  const dispatch = useAppDispatch();
  const settings = useSettingsAction();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const photo: string = value;
  const [denied, setDenied] = useState<PhotoSource | null>(null);

  async function prepare(source: PhotoSource | null) {
    const picked = source
      ? await dispatch(pickPhoto(draft ?? null, source))
      : { uri: await dispatch(recoverPhoto()) };
    setDenied("denied" in picked ? source : null);
    if ("uri" in picked && picked.uri) onChange(picked.uri);
  }

  const { run, busy, failure } = useAsyncAction((source: PhotoSource | null) =>
    waitForPhoto(prepare(source)),
  );

  const interrupted = useAppSelector((state) => state.drafts.awaitingPhoto === draft);
  const recover = useEffectEvent(() => {
    if (interrupted) run(null);
  });
  useEffect(() => recover(), []);

  const error = failure
    ? "That gave no photo that can be used. Try another"
    : fieldState.error?.message;
  return (
    <Labelled label={label} error={error}>
      <View className="flex-row flex-wrap items-center gap-2">
        {busy ? (
          <View className="size-[84px] justify-center rounded-xl bg-fill">
            <Spinner label="Preparing the photo" />
          </View>
        ) : photo ? (
          <Photo photo={photo} label={label} size={84} />
        ) : null}
        {removable && photo ? (
          <Button
            kind="quiet"
            icon={XIcon}
            label="Remove the photo"
            className="max-w-full"
            onPress={() => onChange("")}
          />
        ) : (
          <>
            <AddTile
              icon={CameraIcon}
              label="Camera"
              disabled={busy}
              onPress={() => run("camera")}
            />
            <AddTile
              icon={ImagePlusIcon}
              label="Gallery"
              disabled={busy}
              onPress={() => run("gallery")}
            />
          </>
        )}
      </View>
      {denied && (
        <Banner tint="caution" text={DENIED[denied]} action={settings} testID="photo-denied" />
      )}
    </Labelled>
  );
}

function AddTile({
  icon,
  label,
  disabled,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  disabled: boolean;
  onPress(): void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="min-h-[84px] min-w-[84px] items-center justify-center gap-1 rounded-xl border border-dashed border-muted p-1 active:bg-fill"
    >
      <Icon icon={icon} size={22} color="muted" />
      <Text look="label" color="muted">
        {label}
      </Text>
    </Pressable>
  );
}
