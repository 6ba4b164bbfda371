import type { NewOrder } from "@ride-cargo/core";
import { useController, type Control } from "react-hook-form";
import { offerField, type OrderFormValues, type Quote } from "./orderForm";

export interface OfferProps {
  control: Control<OrderFormValues, unknown, NewOrder>;
  /** Null until the route is known. */
  quote: Quote | null;
}

/** The offer follows the suggestion until it is typed. After that only the customer changes it. */
export function useOfferField({ control, quote }: OfferProps) {
  const typed = useController({ control, name: "offeredPrice" }).field;
  const seen = useController({ control, name: "suggestionSeen" }).field;
  const suggestion = quote?.suggestion ?? null;
  const offer = quote && offerField(quote).safeParse(typed.value).data;
  return {
    offer,
    suggestionIsNew: typed.value !== null && seen.value !== suggestion && offer !== suggestion,
    setOffer(text: string | null) {
      seen.onChange(suggestion);
      typed.onChange(text);
    },
  };
}
