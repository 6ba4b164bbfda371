/** The rules for ride orders, written apart from core so that a test can hold the server to them. */
const MINUTE = 60_000;
const WAIT = 10 * MINUTE;
/** The test ride's 21 minutes, and a day. */
const ABANDON = (21 + 24 * 60) * MINUTE;
const JOB = ["accepted", "arrived", "in_progress"];
const BEFORE = { arrived: "accepted", in_progress: "arrived", completed: "in_progress" };

export const onJob = ({ status }) => JOB.includes(status);
const active = (order) => order.status === "open" || onJob(order);
const gone = ({ status }) => (["cancelled", "expired"].includes(status) ? status : "already_taken");

export class OrderModel {
  now = 0;
  orders = [];
  /** For each provider, when they were last seen online. */
  seen;

  constructor(providerIds) {
    this.seen = new Map(providerIds.map((id) => [id, 0]));
  }

  available = (id) => this.now - this.seen.get(id) < 90_000;

  activeOrders = (id) => [
    this.orders.find((order) => order.customerId === id && active(order))?.id ?? null,
    this.orders.find((order) => order.providerId === id && onJob(order))?.id ?? null,
  ];

  move(order, status, more = {}) {
    Object.assign(order, { status, since: this.now, ...more });
    return "ok";
  }

  wait(ms) {
    this.now += ms;
    for (const order of this.orders) {
      const age = this.now - order.since;
      if (order.status === "open" && age >= WAIT) order.status = "expired";
      if (onJob(order) && age >= ABANDON) order.status = "cancelled";
    }
  }

  report(id, { online }) {
    if (!this.seen.has(id)) return "forbidden";
    this.seen.set(id, online ? this.now : -Infinity);
    return "ok";
  }

  place(customerId, id) {
    if (this.activeOrders(customerId)[0]) return "active_order";
    this.orders.push({ id, customerId, status: "open", since: this.now, withdrawn: [] });
    return "ok";
  }

  accept(id, order) {
    if (!this.seen.has(id) || order.customerId === id) return "forbidden";
    if (order.withdrawn.includes(id)) return "withdrawn";
    if (order.providerId === id && order.status !== "cancelled") return "ok";
    if (order.status !== "open") return gone(order);
    if (this.activeOrders(id)[1]) return "active_job";
    return this.available(id) ? this.move(order, "accepted", { providerId: id }) : "offline";
  }

  step(id, order, step) {
    if (order.withdrawn.includes(id)) return step === "cancelled" ? "ok" : "bad_transition";
    const isCustomer = order.customerId === id;
    if (!isCustomer && order.providerId !== id) return "not_found";
    if (isCustomer && step !== "cancelled") return "forbidden";
    if (order.status === step) return "ok";
    if (step !== "cancelled") {
      return order.status === BEFORE[step] ? this.move(order, step) : "bad_transition";
    }
    if (!active(order) || order.status === "in_progress") return "bad_transition";
    if (isCustomer) return this.move(order, "cancelled");
    return this.move(order, "open", { providerId: null, withdrawn: [...order.withdrawn, id] });
  }

  openList(id) {
    if (!this.available(id)) return undefined;
    return this.orders
      .filter((order) => order.status === "open")
      .filter((order) => order.customerId !== id && !order.withdrawn.includes(id))
      .map((order) => order.id)
      .sort();
  }

  /** The status or refusal that a reader gets, and whose names and phone numbers come with it. */
  view(id, order) {
    const show = (status, names = [], phones = []) => ({ status, visible: { names, phones } });
    const parties = [order.customerId, order.providerId];
    if (parties.includes(id)) return show(order.status, parties, onJob(order) ? parties : []);
    if (order.withdrawn.includes(id)) return show("cancelled", [order.customerId]);
    if (!this.seen.has(id)) return show("not_found");
    if (order.status !== "open") return show(gone(order));
    return show(this.available(id) ? "open" : "not_found");
  }
}
