/** An order's status in plain words, for the tracking screen and for notices. */
import { HOUR_MS, TIMING, type Order } from "@ride-cargo/core";
import { fare } from "./orders";
import { dayAndTime } from "./times";

interface News {
  title: string;
  body: string;
}

const ABANDONED = `Nothing happened for ${TIMING.abandonedAfterMs / HOUR_MS} hours, so it was closed.`;

export function customerNews(order: Order): News {
  const { scheduledAt } = order;
  switch (order.status) {
    case "open":
      return order.reopenedAt
        ? {
            title: "Finding a new driver",
            body: "Your driver had to cancel. The order is open again.",
          }
        : { title: "Finding a driver", body: "Drivers nearby can see your order." };
    case "accepted":
      return scheduledAt
        ? { title: "Your driver is booked", body: `Pickup is on ${dayAndTime(scheduledAt)}.` }
        : { title: "Your driver is on the way", body: "Be ready at the pickup." };
    case "arrived":
      return { title: "Your driver has arrived", body: "Meet them at the pickup." };
    case "in_progress":
      return {
        title: "On the way to the drop-off",
        body: `Pay the driver ${fare(order)} at the end.`,
      };
    case "completed":
      return {
        title: order.kind === "cargo" ? "Cargo delivered" : "You have arrived",
        body: `The agreed price is ${fare(order)}.`,
      };
    case "cancelled":
      return {
        title: "Order cancelled",
        body: order.cancelledBy === "system" ? ABANDONED : "You cancelled this order.",
      };
    case "expired":
      return {
        title: "Your order expired",
        body: "No driver accepted in time. A higher price may help.",
      };
  }
}

/** Null while the job goes on: its steps are the provider's own doing. */
export function providerNews(job: Order): News | null {
  if (job.status === "completed")
    return { title: "Job completed", body: `${fare(job)} added to today's takings.` };
  if (job.status !== "cancelled") return null;
  if (job.cancelledBy === "provider")
    return { title: "Job cancelled", body: "The customer has been told." };
  if (job.cancelledBy === "system") return { title: "Job cancelled", body: ABANDONED };
  return {
    title: "The customer cancelled",
    body: "The job is over. You are free to take another.",
  };
}
