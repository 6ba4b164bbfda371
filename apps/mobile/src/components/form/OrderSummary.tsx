import type { OrderKind } from "@ride-cargo/core";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Text } from "../../ui/Text";
import { money } from "../../wording/quantities";
import { pickupTime } from "../../wording/times";
import { useOfferField, type OfferProps } from "./useOfferField";

/** What Place order will send, since its fields may be out of sight or typed for another stop. */
export function OrderSummary({ control, kind, quote }: OfferProps & { kind: OrderKind }) {
  const { scheduledAt = null, ...texts } = useWatch({ control });
  const { offer } = useOfferField({ control, quote });
  const attached = [
    texts.comment?.trim() && "comment",
    kind === "cargo" && texts.cargoDescription?.trim() && "description",
    kind === "cargo" && texts.cargoPhotoUrl && "photo",
  ].filter(Boolean);
  const parts = [
    scheduledAt !== "" && pickupTime(scheduledAt),
    quote && offer && money(offer, quote.tariff.currency),
    attached.length > 0 ? `With ${attached.join(", ")}` : "No comment",
  ];
  return (
    <View>
      <Text look="label" className="text-center" testID="order-summary">
        {parts.filter(Boolean).join(" · ")}
      </Text>
      {scheduledAt !== null && (
        <Text look="caption" color="warningText" className="text-center">
          You can place no other order until this booking is done.
        </Text>
      )}
    </View>
  );
}
