import NetInfo from "@react-native-community/netinfo";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState, Platform } from "react-native";
import { reportFault } from "./faults";
import type { DeviceService } from "./types";

// netinfo's own check calls a Google address; our server's answers are the better test.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const device: DeviceService = {
  platform: Platform.OS,
  newId: randomUUID,
  onNetworkChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  onForegroundChange(listener) {
    // iOS is "inactive" under a prompt or the control centre, with location still running.
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },
  buzz: () =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(reportFault),
  keepAwake() {
    // A tag of its own, so that a late release can't undo the next request.
    const tag = randomUUID();
    const release = activateKeepAwakeAsync(tag).then(
      () => () => deactivateKeepAwake(tag),
      reportFault,
    );
    return () => void release.then((letSleep) => letSleep?.()).catch(reportFault);
  },
};
