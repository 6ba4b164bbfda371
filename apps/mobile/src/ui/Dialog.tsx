import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { Button } from "./Button";
import { Locked } from "./Locked";
import { Text } from "./Text";

interface Props {
  title: string;
  text?: string;
  closeLabel: string;
  onClose(): void;
  /** Locks every control, as closing could no longer stop the work. */
  busy?: boolean;
  children: ReactNode;
}

/** Shown while mounted. The backdrop ignores taps, so the second half of a double tap does nothing. */
export function Dialog({ title, text, closeLabel, onClose, busy = false, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => !busy && onClose()}
    >
      <View className="flex-1 items-center justify-center bg-backdrop/60 px-5 py-14">
        <ScrollView
          className="w-full max-w-[400px] grow-0 rounded-3xl bg-white"
          contentContainerClassName="gap-3 p-5 pb-3"
        >
          <Text look="section" role="heading">
            {title}
          </Text>
          {text && (
            <Text color="muted" className="mb-1">
              {text}
            </Text>
          )}
          <Locked value={busy}>
            {children}
            <Button kind="quiet" label={closeLabel} onPress={onClose} />
          </Locked>
        </ScrollView>
      </View>
    </Modal>
  );
}
