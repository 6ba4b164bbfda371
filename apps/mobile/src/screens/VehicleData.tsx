/** Adds or edits the account's one vehicle, which is what makes it a provider's. */
import { vehicleTypeSchema, type Vehicle } from "@ride-cargo/core";
import { useEffect } from "react";
import { Controller } from "react-hook-form";
import { FormPage } from "../components/form/FormPage";
import { FormPhoto } from "../components/form/FormPhoto";
import { FormSeats } from "../components/form/FormSeats";
import { FormText } from "../components/form/FormText";
import { vehicleForm } from "../components/form/schemas";
import { UnsavedDraft } from "../components/form/UnsavedDraft";
import { useDraftForm } from "../components/form/useDraftForm";
import { Hint } from "../components/Hint";
import type { ScreenProps } from "../navigation/routes";
import { submitVehicle } from "../state/thunks/account";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectJob, selectMe } from "../state/selectors";
import { formCleared } from "../state/slices/drafts";
import { vehicleWantedSet } from "../state/slices/session";
import { Banner } from "../ui/Banner";
import { Labelled } from "../ui/Labelled";
import { Segments } from "../ui/Segments";
import { VEHICLE_NAMES } from "../wording/orders";

const TYPES = vehicleTypeSchema.options.map((value) => ({ value, label: VEHICLE_NAMES[value] }));

const valuesOf = (vehicle: Vehicle | null | undefined) => ({
  type: vehicle?.type ?? "car",
  make: vehicle?.make ?? "",
  model: vehicle?.model ?? "",
  plate: vehicle?.plate ?? "",
  colour: vehicle?.colour ?? "",
  seats: vehicle?.seats ?? 4,
  capacityKg: String(vehicle?.capacityKg ?? 200),
  photoUrl: vehicle?.photoUrl ?? "",
});

export function VehicleData({ navigation }: ScreenProps<"VehicleData">) {
  const dispatch = useAppDispatch();
  const vehicle = useAppSelector((state) => selectMe(state)?.vehicle);
  const onJob = useAppSelector((state) => selectJob(state) !== null);
  const form = useDraftForm({
    draft: "vehicle",
    schema: vehicleForm,
    defaults: valuesOf(vehicle),
    async send(details, edited) {
      await dispatch(submitVehicle(details, edited));
      dispatch(formCleared("vehicle"));
      if (navigation.isFocused()) navigation.popTo("Tabs");
    },
  });
  const { control } = form;
  // Until it is left, a restart half-way through registering comes back here.
  useEffect(
    () => navigation.addListener("beforeRemove", () => dispatch(vehicleWantedSet(false))),
    [navigation, dispatch],
  );

  return (
    <FormPage
      testID="vehicle-data-screen"
      title="Your vehicle"
      subtitle="Customers see it once you accept their order."
      onBack={navigation.goBack}
      form={form}
      submitLabel="Save vehicle"
      submitDisabled={onJob}
    >
      {onJob ? (
        <Banner tint="caution" text="The vehicle can't be changed during a job." />
      ) : (
        <Hint id="vehicle-data" />
      )}
      <UnsavedDraft form={form} />
      <Labelled label="Type">
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <Segments label="Type" segments={TYPES} value={field.value} onChange={field.onChange} />
          )}
        />
      </Labelled>
      <FormText control={control} name="make" kind="word" label="Make" />
      <FormText control={control} name="model" kind="word" label="Model" />
      <FormPhoto form={form} name="photoUrl" label="Vehicle photo" />
      <FormText control={control} name="plate" kind="plate" label="Plate (optional)" />
      <FormText control={control} name="colour" kind="word" label="Colour (optional)" />
      <FormSeats control={control} name="seats" label="Seats" help="Not counting yours" />
      <FormText
        control={control}
        name="capacityKg"
        kind="whole"
        label="Cargo capacity (kg)"
        help="0 if you carry passengers only"
      />
    </FormPage>
  );
}
