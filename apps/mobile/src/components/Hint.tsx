import { memo } from "react";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { hintDismissed } from "../state/slices/phone";
import { Banner } from "../ui/Banner";
import { LightbulbIcon } from "../ui/icons";
import { HINTS, type HintId } from "../wording/hints";

export const Hint = memo(function Hint({ id }: { id: HintId }) {
  const dispatch = useAppDispatch();
  const dismissed = useAppSelector((state) => state.phone.dismissedHints[id]);
  if (dismissed) return null;
  const dismiss = { label: "Dismiss hint", onPress: () => dispatch(hintDismissed(id)) };
  return (
    <Banner
      tint="info"
      icon={LightbulbIcon}
      text={HINTS[id]}
      dismiss={dismiss}
      testID={`hint-${id}`}
    />
  );
});
