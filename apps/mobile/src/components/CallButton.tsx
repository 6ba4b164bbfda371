import { dial } from "../services/otherApps";
import { Button } from "../ui/Button";
import { PhoneIcon } from "../ui/icons";
import { useHandOff } from "./useHandOff";

export function CallButton({ phone, className }: { phone: string; className?: string }) {
  const handOff = useHandOff();
  return (
    <Button
      kind="solid"
      icon={PhoneIcon}
      label="Call"
      className={className}
      onPress={() => handOff(dial(phone), `The number is ${phone}.`)}
    />
  );
}
