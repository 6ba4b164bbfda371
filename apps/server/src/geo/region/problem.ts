/** A fault in the operator's file. Its message continues "The region file … ". */
export class RegionFileProblem extends Error {}

export const NO_DRIVABLE_ROADS = "holds no roads that a car may drive on.";
