import clsx from "clsx";
import { useState } from "react";
import { Image, Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOpened } from "../navigation/opening";
import { serverAddress } from "../services/serverAddress";
import { isUploaded } from "../state/commands/photos";
import { Glyph } from "../ui/Glyph";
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
  // A preloaded screen may never open, and must not spend the user's data.
  const opened = useOpened();
  const square = { width: size, height: size };
  return (
    <View
      style={square}
      className={clsx("overflow-hidden bg-mist", round ? "rounded-full" : "rounded-xl")}
    >
      {opened && <Image source={sourceOf(photo)} accessibilityLabel={label} style={square} />}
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
      className="items-center justify-center rounded-full bg-mist"
      style={{ width: size, height: size }}
    >
      <Glyph icon={UserIcon} color="graphite" />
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
          <View className="flex-1 bg-night" testID="photo-viewer">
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
