// In some countries a house carries only its number, and a relation ties it to its street.
import type { OsmRelation, OsmType } from "../../osmWriter";
import type { Tags } from "./tags";

type Street = { name: string | undefined };

export function createStreetRelations() {
  const ofHouse: Record<OsmType, Map<number, Street>> = {
    node: new Map(),
    way: new Map(),
    relation: new Map(),
  };
  const ofRoad = new Map<number, Street>();
  return {
    offerRelation(members: OsmRelation["members"], tags: Tags) {
      if (tags.type !== "associatedStreet" && tags.type !== "street") return;
      const street = { name: tags.name };
      for (const { type, ref, role } of members) {
        (role === "street" && type === "way" ? ofRoad : ofHouse[type]).set(ref, street);
      }
    },
    /** The road's own name wins: a relation may have none, or add the town to it. */
    offerRoad(id: number, name: string) {
      const street = ofRoad.get(id);
      if (street) street.name = name;
    },
    /** Right once every relation and road has been offered. */
    withStreet(type: OsmType, id: number, tags: Tags): Tags {
      const name = ofHouse[type].get(id)?.name;
      return name ? { "addr:street": name, ...tags } : tags;
    },
  };
}
