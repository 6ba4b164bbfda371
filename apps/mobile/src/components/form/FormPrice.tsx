import { describeOfferBounds, offerBounds, type NewOrder } from "@ride-cargo/core";
import { useController, type Control } from "react-hook-form";
import { Banner } from "../../ui/Banner";
import { money } from "../../wording/quantities";
import { FormText } from "./FormText";
import { offerField, priceText, type OrderFormValues, type Quote } from "./orderForm";

/** What is proposed after an order expired, as a multiple of its price. */
const RAISE = 1.2;

interface Props {
  control: Control<OrderFormValues, unknown, NewOrder>;
  quote: Quote;
  /** The price at which this trip found no driver. */
  expiredOffer?: number;
}

/** The offer. It follows the suggestion until it is typed, and after that only the customer changes it. */
export function FormPrice({ control, quote, expiredOffer }: Props) {
  const { suggestion, tariff } = quote;
  const { currency } = tariff;
  const typed = useController({ control, name: "offeredPrice" }).field;
  const seen = useController({ control, name: "suggestionSeen" }).field;
  const offer = offerField(quote).safeParse(typed.value).data;
  const { max } = offerBounds(suggestion, tariff);

  function type(text: string | null) {
    seen.onChange(suggestion);
    typed.onChange(text);
  }

  function advise() {
    if (typed.value !== null && seen.value !== suggestion && offer !== suggestion) {
      return {
        text: `The suggested price is now ${money(suggestion, currency)}.`,
        action: { label: "Use it", onPress: () => type(null) },
      };
    }
    if (!offer || !expiredOffer || offer > expiredOffer || expiredOffer >= max) return null;
    const raised = priceText(Math.min(expiredOffer * RAISE, max), currency);
    return {
      text: `No driver accepted ${money(expiredOffer, currency)}. Offering more may help.`,
      action: { label: `Offer ${money(Number(raised), currency)}`, onPress: () => type(raised) },
    };
  }

  const advice = advise();
  return (
    <>
      <FormText
        control={control}
        name="offeredPrice"
        kind="decimal"
        label={`Your price (${currency})`}
        fallback={priceText(suggestion, currency)}
        help={`Anything in ${describeOfferBounds(suggestion, tariff)}`}
        onChangeText={type}
      />
      {advice && <Banner tint="caution" {...advice} testID="price-advice" />}
    </>
  );
}
