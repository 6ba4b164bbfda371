import { placeOfResult, type SearchResult } from "@ride-cargo/core";
import type { Stop } from "../../state/slices/drafts";
import type { LucideIcon } from "../../ui/icons";
import { LinkRow, RowGroup } from "../../ui/LinkRow";

interface Props {
  places: SearchResult[] | undefined;
  icon: LucideIcon;
  onChoose(stop: Stop): void;
  testID: string;
}

export function PlaceRows({ places, icon, onChoose, testID }: Props) {
  if (!places?.length) return null;
  return (
    <RowGroup>
      {places.map((result) => {
        const place = { ...placeOfResult(result), unmappedNumber: result.unmappedNumber };
        const [name = "", ...area] = place.label.split(", ");
        const notes = [area.join(", "), place.unmappedNumber && "Number not on the map"];
        return (
          <LinkRow
            key={`${place.label}${place.lat}`}
            testID={testID}
            icon={icon}
            label={name}
            detail={notes.filter(Boolean).join(" · ")}
            onPress={() => onChoose(place)}
          />
        );
      })}
    </RowGroup>
  );
}
