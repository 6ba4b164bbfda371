import { offerBounds } from "@ride-cargo/core";
import { Banner } from "../../ui/Banner";
import { money } from "../../wording/quantities";
import { priceText } from "./orderForm";
import { useOfferField, type OfferProps } from "./useOfferField";

const RAISE = 1.2;

/** Proposes a higher price than the one at which this trip found no driver. */
export function OfferMore({ control, quote, expiredOffer }: OfferProps & { expiredOffer: number }) {
  const { offer, setOffer } = useOfferField({ control, quote });
  if (!quote) return null;
  const { currency } = quote.tariff;
  const { max } = offerBounds(quote.suggestion, quote.tariff);
  if (expiredOffer >= max) return null;

  const raised = priceText(Math.min(expiredOffer * RAISE, max), currency);
  const raise = {
    label: `Offer ${money(Number(raised), currency)}`,
    onPress: () => setOffer(raised),
  };
  return (
    <Banner
      tint="caution"
      text={`No driver accepted ${money(expiredOffer, currency)}. Offering more may help.`}
      action={(offer ?? 0) > expiredOffer ? null : raise}
    />
  );
}
