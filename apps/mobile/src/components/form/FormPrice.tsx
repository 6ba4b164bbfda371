import { describeOfferBounds } from "@ride-cargo/core";
import { Banner } from "../../ui/Banner";
import { money } from "../../wording/quantities";
import { FormText } from "./FormText";
import { priceText } from "./orderForm";
import { useOfferField, type OfferProps } from "./useOfferField";

export function FormPrice({ control, quote }: OfferProps) {
  const { suggestionIsNew, setOffer } = useOfferField({ control, quote });
  return (
    <>
      <FormText
        control={control}
        name="offeredPrice"
        kind="decimal"
        label={quote ? `Your price (${quote.tariff.currency})` : "Your price"}
        fallback={quote ? priceText(quote.suggestion, quote.tariff.currency) : ""}
        help={quote ? `Anything in ${describeOfferBounds(quote.suggestion, quote.tariff)}` : ""}
        onChangeText={setOffer}
      />
      {quote && suggestionIsNew && (
        <Banner
          tint="caution"
          text={`The suggested price is now ${money(quote.suggestion, quote.tariff.currency)}.`}
          action={{ label: "Use it", onPress: () => setOffer(null) }}
        />
      )}
    </>
  );
}
