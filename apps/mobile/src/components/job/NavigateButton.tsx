import type { Place } from "@ride-cargo/core";
import { useState } from "react";
import { navigateTo } from "../../services/otherApps";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { hintDismissed } from "../../state/slices/phone";
import { Button } from "../../ui/Button";
import { Dialog } from "../../ui/Dialog";
import { NavigationIcon } from "../../ui/icons";
import { HINTS } from "../../wording/hints";
import { useOpenOtherApp } from "../useOpenOtherApp";

/** Hands the stop to the phone's navigation app, after saying once what that costs. */
export function NavigateButton({ to }: { to: Place }) {
  const dispatch = useAppDispatch();
  const openOtherApp = useOpenOtherApp();
  const explained = useAppSelector((state) => state.phone.dismissedHints["job-navigate"]);
  const [explaining, setExplaining] = useState(false);

  function open() {
    setExplaining(false);
    dispatch(hintDismissed("job-navigate"));
    openOtherApp(navigateTo(to), "Follow the route on this map.");
  }

  return (
    <>
      <Button
        kind="outline"
        icon={NavigationIcon}
        label="Navigate"
        onPress={explained ? open : () => setExplaining(true)}
      />
      {explaining && (
        <Dialog
          title="Sharing pauses outside this app"
          text={HINTS["job-navigate"]}
          closeLabel="Stay here"
          onClose={() => setExplaining(false)}
        >
          <Button kind="solid" label="Open navigation" onPress={open} />
        </Dialog>
      )}
    </>
  );
}
