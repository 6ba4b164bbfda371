/** A fault in the operator's file. Its message continues "The region file … ". */
export class RegionFileProblem extends Error {}

export const NO_DRIVABLE_ROADS = "holds no roads that a car may drive on.";

export const HOW_TO_CUT =
  "Cut out the area that you serve: " +
  "`osmium extract --bbox WEST,SOUTH,EAST,NORTH --output city.osm.pbf FILE`.";
