import { Banner } from "../../ui/Banner";

/** For forms that edit saved data, where a restored draft would pass for what the server holds. */
export function UnsavedDraft({ form }: { form: { restored: boolean; discard(): void } }) {
  if (!form.restored) return null;
  return (
    <Banner
      tint="caution"
      text="These changes from last time aren't saved yet."
      action={{ label: "Discard", onPress: form.discard }}
    />
  );
}
