import clsx from "clsx";
import { useState } from "react";
import { Image, Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { serverAddress } from "../services/serverAddress";
import { isUploaded } from "../state/thunks/photos";
import { Icon } from "../ui/Icon";
import { UserIcon, XIcon } from "../ui/icons";
import { RoundButton } from "../ui/RoundButton";

const sourceOf = (photo: string) => ({
  uri: isUploaded(photo) ? `${serverAddress()}${photo}` : photo,
});

interface Props {
  /** One of the server's photos, or a file on the phone. */
  photo: string;
  label: string;
  size: number;
}

export function Photo({ photo, label, size, round }: Props & { round?: boolean }) {
  const square = { width: size, height: size };
  return (
    <View
      style={square}
      className={clsx("overflow-hidden bg-fill", round ? "rounded-full" : "rounded-xl")}
    >
      <Image source={sourceOf(photo)} accessibilityLabel={label} style={square} />
    </View>
  );
}

export function Avatar({
  photo,
  name,
  size,
}: {
  photo: string | null;
  name: string;
  size: number;
}) {
  if (photo) return <Photo round photo={photo} label={`Photo of ${name}`} size={size} />;
  return (
    <View
      className="items-center justify-center rounded-full bg-fill"
      style={{ width: size, height: size }}
    >
      <Icon icon={UserIcon} color="mutedOnFill" />
    </View>
  );
}

/** A thumbnail that fills the screen when tapped. */
export function ZoomablePhoto(props: Props) {
  const [open, setOpen] = useState(false);
  const insets = useSafeAreaInsets();
  const close = () => setOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${props.label}, show full size`}
        onPress={() => setOpen(true)}
        className="self-start active:opacity-70"
      >
        <Photo {...props} />
      </Pressable>
      {open && (
        <Modal statusBarTranslucent aria-label={props.label} onRequestClose={close}>
          <View className="flex-1 bg-backdrop" testID="photo-viewer">
            <Image
              source={sourceOf(props.photo)}
              accessibilityLabel={props.label}
              resizeMode="contain"
              style={{ flex: 1 }}
            />
            <View className="absolute right-4" style={{ top: Math.max(insets.top, 44) + 12 }}>
              <RoundButton label="Close the photo" icon={XIcon} onPress={close} />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}
