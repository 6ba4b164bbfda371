import type { ProviderCard } from "@ride-cargo/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { StarIcon } from "../../ui/icons";
import { Text } from "../../ui/Text";
import { ratingSummary, VEHICLE_NAMES, vehicleName } from "../../wording/orders";
import { CallButton } from "../CallButton";
import { Avatar, ZoomablePhoto } from "../Photo";

export function RatingLine({ of }: { of: Pick<ProviderCard, "ratingAvg" | "ratingCount"> }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={StarIcon} size={14} color="star" filled />
      <Text look="caption" color="muted" testID="rating-average">
        {ratingSummary(of)}
      </Text>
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
          <Text look="lead" numberOfLines={2}>
            {name}
          </Text>
          {vehicle && <RatingLine of={provider} />}
        </View>
        {aside}
      </View>
      {vehicle && (
        <>
          <Divider />
          <View className="flex-row flex-wrap items-center gap-3">
            <ZoomablePhoto photo={vehicle.photoUrl} label="Vehicle photo" size={48} />
            <View className="min-w-28 flex-1">
              <Text look="label" numberOfLines={3}>
                {vehicleName(vehicle)} · {VEHICLE_NAMES[vehicle.type]}
              </Text>
              {vehicle.plate && <Text look="price">{vehicle.plate}</Text>}
            </View>
            {phone && <CallButton phone={phone} className="ml-auto" />}
          </View>
        </>
      )}
    </Card>
  );
}
