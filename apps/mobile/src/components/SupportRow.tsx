import { Linking } from "react-native";
import { useAppSelector } from "../state/hooks";
import { selectRegion } from "../state/selectors";
import { LifeBuoyIcon } from "../ui/icons";
import { LinkRow, RowGroup } from "../ui/LinkRow";
import { useOpenOtherApp } from "./useOpenOtherApp";

const linkTo = (contact: string) =>
  contact.includes("@")
    ? `mailto:${contact.split("@").map(encodeURIComponent).join("@")}`
    : `tel:${contact}`;

/** The operator's e-mail address or phone number, if they have given one. */
export function SupportRow() {
  const contact = useAppSelector((state) => selectRegion(state)?.supportContact);
  const openOtherApp = useOpenOtherApp();
  if (!contact) return null;
  return (
    <RowGroup>
      <LinkRow
        icon={LifeBuoyIcon}
        label="Contact support"
        detail={contact}
        onPress={() => openOtherApp(Linking.openURL(linkTo(contact)), `Support is at ${contact}.`)}
      />
    </RowGroup>
  );
}
