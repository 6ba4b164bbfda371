import { openSettings } from "../services/otherApps";
import type { BannerAction } from "../ui/Banner";
import { useHandOff } from "./useHandOff";

/** A banner's link to the phone's settings, where the platform has one. */
export function useSettingsAction(): BannerAction | null {
  const handOff = useHandOff();
  const open = openSettings;
  return (
    open && {
      label: "Open settings",
      onPress: () => handOff(open(), "Open the phone's settings by hand."),
    }
  );
}
