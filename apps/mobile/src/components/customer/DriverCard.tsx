import type { ProviderCard } from "@ride-cargo/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Rule } from "../../ui/Card";
import { Glyph } from "../../ui/Glyph";
import { StarIcon } from "../../ui/icons";
import { Txt } from "../../ui/Txt";
import { ratingSummary, VEHICLE_NAMES, vehicleName } from "../../wording/orders";
import { CallButton } from "../CallButton";
import { Avatar, ZoomablePhoto } from "../Photo";

export function RatingLine({ of }: { of: Pick<ProviderCard, "ratingAvg" | "ratingCount"> }) {
  return (
    <View className="flex-row items-center gap-1">
      <Glyph icon={StarIcon} size={14} color="star" filled />
      <Txt look="caption" color="stone" testID="rating-average">
        {ratingSummary(of)}
      </Txt>
    </View>
  );
}

/** `aside` sits to the right of the name: the ETA, while there is one. */
export function DriverCard({ provider, aside }: { provider: ProviderCard; aside?: ReactNode }) {
  const { name, photoUrl, phone, vehicle } = provider;
  return (
    <Card testID="driver-card">
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar photo={photoUrl} name={name} size={48} />
        <View className="min-w-24 flex-1">
          <Txt look="lead" numberOfLines={2}>
            {name}
          </Txt>
          {vehicle && <RatingLine of={provider} />}
        </View>
        {aside}
      </View>
      {vehicle && (
        <>
          <Rule />
          <View className="flex-row flex-wrap items-center gap-3">
            <ZoomablePhoto photo={vehicle.photoUrl} label="Vehicle photo" size={48} />
            <View className="min-w-28 flex-1">
              <Txt look="strong" numberOfLines={3}>
                {vehicleName(vehicle)}
              </Txt>
              <Txt look="label">
                {[VEHICLE_NAMES[vehicle.type], vehicle.plate].filter(Boolean).join(" · ")}
              </Txt>
            </View>
            {phone && <CallButton phone={phone} className="ml-auto" />}
          </View>
        </>
      )}
    </Card>
  );
}
