import { Banner } from "../../ui/Banner";

/** A restored draft would otherwise pass for what the server holds. */
export function UnsavedDraft({ form }: { form: { restored: boolean; discard(): void } }) {
  if (!form.restored) return null;
  return (
    <Banner
      tint="caution"
      text="What you entered last time isn't saved yet."
      action={{ label: "Discard", onPress: form.discard }}
    />
  );
}
