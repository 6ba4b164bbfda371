import { LIMITS } from "@ride-cargo/core";
import { useController, type FieldValues } from "react-hook-form";
import { Stepper } from "../../ui/Stepper";
import type { FieldOf } from "./FormText";

type Props<Typed extends FieldValues, Parsed> = FieldOf<Typed, Parsed> & {
  label: string;
  help?: string;
};

/** A number of seats, wanted or offered. */
export function FormSeats<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...notes
}: Props<Typed, Parsed>) {
  const { value, onChange } = useController({ control, name }).field;
  return <Stepper {...notes} min={1} max={LIMITS.seats} value={value} onChange={onChange} />;
}
