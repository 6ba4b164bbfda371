import { memo } from "react";
import { View } from "react-native";
import { modeChosen } from "../state/slices/session";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectCanProvide, selectMode } from "../state/selectors";
import { floating } from "../theme";
import { Segments } from "../ui/Segments";

const MODES = [
  { value: "customer", label: "Order" },
  { value: "provider", label: "Drive" },
] as const;

/** Only for accounts with an active vehicle. */
export const ModeSwitch = memo(function ModeSwitch({ overMap }: { overMap?: boolean }) {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectMode);
  if (!useAppSelector(selectCanProvide)) return null;
  return (
    <View style={overMap ? floating : undefined} className="min-w-44 rounded-full">
      <Segments
        label="Mode"
        segments={MODES}
        value={mode}
        onChange={(next) => dispatch(modeChosen(next))}
      />
    </View>
  );
});
