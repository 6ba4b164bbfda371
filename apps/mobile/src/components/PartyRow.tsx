import type { Party } from "@ride-cargo/core";
import { View } from "react-native";
import { Text } from "../ui/Text";
import { Avatar } from "./Photo";

export function PartyRow({ party, detail }: { party: Party; detail: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar photo={party.photoUrl} name={party.name} size={44} />
      <View className="flex-1">
        <Text look="lead">{party.name}</Text>
        <Text look="caption" color="muted" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </View>
  );
}
