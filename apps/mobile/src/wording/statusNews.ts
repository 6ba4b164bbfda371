/** An order's status in plain words, for the tracking screen and for notices. */
import type { Order, OrderStatus } from "@ride-cargo/core";
import { fare } from "./orders";
import { dayAndTime, pickupTime } from "./times";

interface News {
  title: string;
  body: string;
}

const CLOSED = "It was closed without being completed.";

export function customerNews(order: Order): News {
  const { scheduledAt } = order;
  switch (order.status) {
    case "open":
      return order.reopenedAt
        ? {
            title: "Finding a new driver",
            body: "Your driver had to cancel. The order is open again.",
          }
        : { title: "Finding a driver", body: "No driver has accepted yet." };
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
        body: order.cancelledBy === "system" ? CLOSED : "You cancelled this order.",
      };
    case "expired":
      return {
        title: "Your order expired",
        body: "No driver accepted in time. A higher price may help.",
      };
  }
}

export function driverLeftNews({ status, provider, reopenReason }: Order): News {
  const why = reopenReason ? ` Their reason: “${reopenReason}”.` : "";
  if (provider)
    return {
      title: "Your driver changed",
      body: `Your earlier driver cancelled.${why} ${provider.name} took over.`,
    };
  const since = status === "open" ? " The order is open again." : "";
  return { title: "Your driver left", body: `They cancelled the job.${why}${since}` };
}

export const ACCEPT_UNCONFIRMED: News = {
  title: "Your accept may have gone through",
  body: "No answer came. Finding out whether the job is yours…",
};

/** From what the server then said of the order: its status, or why it is gone. */
export function acceptFailedNews(status: OrderStatus | undefined, whyGone: string | null): News {
  const title = "The job isn't yours";
  if (whyGone) return { title, body: `${whyGone}.` };
  return {
    title,
    body: status === "cancelled" ? "It has been cancelled." : "Your accept didn't get through.",
  };
}

export const bookingBeganNews = (job: Order): News => ({
  title: "Your booking is now your job",
  body: `Pickup is on ${pickupTime(job.scheduledAt)}.`,
});

/** Null while the job goes on: its steps are the provider's own doing. */
export function providerNews(job: Order): News | null {
  if (job.status === "completed")
    return { title: "Job completed", body: `${fare(job)} added to today's takings.` };
  if (job.status !== "cancelled") return null;
  if (job.cancelledBy === "provider")
    return { title: "Job cancelled", body: "The customer has been told." };
  if (job.cancelledBy === "system") return { title: "Job cancelled", body: CLOSED };
  return {
    title: "The customer cancelled",
    body: "The job is over. You are free to take another.",
  };
}
