import {
  canCancel,
  canMove,
  decideStep,
  isActive,
  isJob,
  NEXT_STEP,
  orderStatusSchema,
  stepSchema,
} from "../src";

const STATUSES = orderStatusSchema.options;

test.each([
  ["customer", ["open → cancelled", "accepted → cancelled", "arrived → cancelled"]],
  [
    "provider",
    [
      "open → accepted",
      "accepted → open",
      "accepted → arrived",
      "arrived → open",
      "arrived → in_progress",
      "in_progress → completed",
    ],
  ],
  [
    "system",
    [
      "open → cancelled",
      "open → expired",
      "accepted → cancelled",
      "arrived → cancelled",
      "in_progress → cancelled",
    ],
  ],
] as const)("the %s has these moves and no others", (actor, expected) => {
  const moves = STATUSES.flatMap((from) =>
    STATUSES.filter((to) => canMove(actor, from, to)).map((to) => `${from} → ${to}`),
  );
  expect(moves).toEqual(expected);
});

describe("asking for arrived, in_progress, completed or cancelled", () => {
  const decisions = (role, status) =>
    stepSchema.options.map((step) => {
      const decision = decideStep(role, status, step);
      if (decision.outcome === "repeat") return "repeat";
      return decision.outcome === "move" ? decision.to : decision.code;
    });
  const NO = "bad_transition";

  test.each([
    ["open", [NO, NO, NO, NO]],
    ["accepted", ["arrived", NO, NO, "open"]],
    ["arrived", ["repeat", "in_progress", NO, "open"]],
    ["in_progress", [NO, "repeat", "completed", NO]],
    ["completed", [NO, NO, "repeat", NO]],
    ["cancelled", [NO, NO, NO, "repeat"]],
    ["expired", [NO, NO, NO, NO]],
  ])("as the provider, from %s", (status, expected) => {
    expect(decisions("provider", status)).toEqual(expected);
  });

  test.each([
    ["open", "cancelled"],
    ["accepted", "cancelled"],
    ["arrived", "cancelled"],
    ["in_progress", NO],
    ["completed", NO],
    ["cancelled", "repeat"],
    ["expired", NO],
  ])("as the customer, from %s", (status, cancel) => {
    expect(decisions("customer", status)).toEqual(["forbidden", "forbidden", "forbidden", cancel]);
  });
});

test("an overdue trip is ended by the system, at its customer's request alone", () => {
  const cancel = (role) => decideStep(role, "in_progress", "cancelled", true);
  expect(cancel("customer")).toEqual({ outcome: "move", to: "cancelled", by: "system" });
  expect(cancel("provider")).toEqual({ outcome: "refuse", code: "bad_transition" });
});

test("Cancel is offered until the trip starts", () => {
  const cancellable = (role) => STATUSES.filter((status) => canCancel(role, status));
  expect(cancellable("customer")).toEqual(["open", "accepted", "arrived"]);
  expect(cancellable("provider")).toEqual(["accepted", "arrived"]);
});

test("a job is an active order with a provider, and always has a next step", () => {
  expect(STATUSES.filter(isActive)).toEqual(["open", "accepted", "arrived", "in_progress"]);
  const steps = STATUSES.filter(isJob).map((status) => NEXT_STEP[status]);
  expect(steps).toEqual(["arrived", "in_progress", "completed"]);
});
