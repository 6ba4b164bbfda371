import type { Party } from "@ride-cargo/core";
import { View } from "react-native";
import { Txt } from "../ui/Txt";
import { Avatar } from "./Photo";

export function PartyRow({ party, detail }: { party: Party; detail: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar photo={party.photoUrl} name={party.name} size={44} />
      <View className="flex-1">
        <Txt look="lead">{party.name}</Txt>
        <Txt look="caption" color="stone" numberOfLines={2}>
          {detail}
        </Txt>
      </View>
    </View>
  );
}
