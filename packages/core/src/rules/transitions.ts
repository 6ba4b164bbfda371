import type { Actor, OrderStatus } from "../schemas/order";
import type { Step } from "../schemas/orderRequests";
import type { Role } from "../schemas/account";

/** Who may move an order from which status to which. Nothing else ever happens to one. */
export const TRANSITIONS: Record<Actor, Partial<Record<OrderStatus, readonly OrderStatus[]>>> = {
  customer: { open: ["cancelled"], accepted: ["cancelled"], arrived: ["cancelled"] },
  provider: {
    open: ["accepted"],
    accepted: ["arrived", "open"],
    arrived: ["in_progress", "open"],
    in_progress: ["completed"],
  },
  system: {
    open: ["expired", "cancelled"],
    accepted: ["cancelled"],
    arrived: ["cancelled"],
    in_progress: ["cancelled"],
  },
};

export const JOB_STATUSES = ["accepted", "arrived", "in_progress"] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const ACTIVE_STATUSES = ["open", ...JOB_STATUSES] as const;

export const isJob = (status: OrderStatus): status is JobStatus =>
  JOB_STATUSES.some((candidate) => candidate === status);

export const isActive = (status: OrderStatus): status is "open" | JobStatus =>
  status === "open" || isJob(status);

export const canMove = (actor: Actor, from: OrderStatus, to: OrderStatus) =>
  TRANSITIONS[actor][from]?.includes(to) ?? false;

export const NEXT_STEP = {
  accepted: "arrived",
  arrived: "in_progress",
  in_progress: "completed",
} as const satisfies Record<JobStatus, Step>;

export type StepDecision =
  | { outcome: "move"; to: OrderStatus; by: Actor }
  | { outcome: "repeat" }
  | { outcome: "refuse"; code: "forbidden" | "bad_transition" };

/**
 * What a step asked for by one of the order's two parties does. A provider's cancel reopens it, and
 * a customer's cancel of an overdue trip has the system end it.
 */
export function decideStep(
  role: Role,
  current: OrderStatus,
  step: Step,
  overdue = false,
): StepDecision {
  if (role === "customer" && step !== "cancelled") return { outcome: "refuse", code: "forbidden" };
  if (step === current) return { outcome: "repeat" };
  const to = role === "provider" && step === "cancelled" ? "open" : step;
  const by = role === "customer" && overdue ? "system" : role;
  return canMove(by, current, to)
    ? { outcome: "move", to, by }
    : { outcome: "refuse", code: "bad_transition" };
}

export const canCancel = (role: Role, status: OrderStatus) =>
  decideStep(role, status, "cancelled").outcome === "move";
