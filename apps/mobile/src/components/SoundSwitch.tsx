import { View } from "react-native";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { soundsSet } from "../state/slices/phone";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { Toggle } from "../ui/Toggle";

export function SoundSwitch() {
  const dispatch = useAppDispatch();
  const on = useAppSelector((state) => state.phone.soundsOn);
  return (
    <Card className="flex-row items-center">
      <View className="flex-1">
        <Text look="strong">Sounds</Text>
        <Text look="caption" color="muted">
          For news of an order
        </Text>
      </View>
      <Toggle label="Sounds" on={on} onChange={(next) => dispatch(soundsSet(next))} />
    </Card>
  );
}
