import { dial } from "../services/otherApps";
import { Button } from "../ui/Button";
import { PhoneIcon } from "../ui/icons";
import { useOpenOtherApp } from "./useOpenOtherApp";

export function CallButton({ phone, className }: { phone: string; className?: string }) {
  const openOtherApp = useOpenOtherApp();
  return (
    <Button
      kind="solid"
      icon={PhoneIcon}
      label="Call"
      className={className}
      onPress={() => openOtherApp(dial(phone), `The number is ${phone}.`)}
    />
  );
}
