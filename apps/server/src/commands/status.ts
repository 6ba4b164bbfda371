import { readServiceStatus } from "../actions/readServiceStatus";
import { databaseCommand, twoColumns } from "./command";

export const status = databaseCommand(async (context) => {
  const counts = await readServiceStatus(context);
  return twoColumns([
    ["Providers online", counts.providersOnline],
    ["Open orders", counts.open],
    ["Jobs under way", counts.underWay],
  ]).concat(
    "",
    "In the last 24 hours",
    twoColumns([
      ["Completed", counts.completed],
      ["Cancelled", counts.cancelled],
      ["Expired", counts.expired],
    ]),
  );
});
