import { openSettings } from "../services/otherApps";
import type { BannerAction } from "../ui/Banner";
import { useOpenOtherApp } from "./useOpenOtherApp";

/** A banner's link to the phone's settings, where the platform has one. */
export function useSettingsAction(): BannerAction | null {
  const openOtherApp = useOpenOtherApp();
  const open = openSettings;
  return (
    open && {
      label: "Open settings",
      onPress: () => openOtherApp(open(), "Open the phone's settings by hand."),
    }
  );
}
