/** The rules for ride orders, written apart from core so that a test can hold the server to them. */
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const WAIT = 10 * MINUTE;
/** The test ride's 21 minutes, and a day. */
const ABANDON = (21 + 24 * 60) * MINUTE;
const OVERDUE = (2 * 21 + 30) * MINUTE;
const JOB = ["accepted", "arrived", "in_progress"];
const BEFORE = { arrived: "accepted", in_progress: "arrived", completed: "in_progress" };

export const onJob = ({ status }) => JOB.includes(status);
const active = (order) => order.status === "open" || onJob(order);
const gone = ({ status }) => (["cancelled", "expired"].includes(status) ? status : "already_taken");

export class OrderModel {
  now = 0;
  orders = [];
  withdrawals = [];
  /** For each provider: whether they are online, and the time of their position unless erased. */
  seen;
  /** The rarer rules that have applied so far. */
  met = new Set();

  constructor(providerIds) {
    this.seen = new Map(providerIds.map((id) => [id, { online: true, at: 0 }]));
  }

  available = (id) => !!this.seen.get(id)?.online && this.now - this.seen.get(id).at < 90_000;

  later = (order) => order.pickupAt - this.now > HOUR;

  underWay = (order) => onJob(order) && !this.later(order);

  recentWithdrawals = (id) =>
    this.withdrawals.filter(({ by, at }) => by === id && this.now - at < HOUR).length;

  activeOrders = (id) => [
    this.orders.find((order) => order.customerId === id && active(order))?.id ?? null,
    this.orders.find((order) => order.providerId === id && onJob(order))?.id ?? null,
  ];

  move(order, status, more = {}) {
    Object.assign(order, { status, since: this.now, ...more });
    return "ok";
  }

  meet(rule, outcome) {
    this.met.add(rule);
    return outcome;
  }

  eraseIfIdle(id) {
    const busy = this.orders.some((order) => order.providerId === id && this.underWay(order));
    if (!this.seen.get(id).online && !busy) this.seen.get(id).at = null;
  }

  wait(ms, sweeping) {
    this.now += ms;
    for (const order of this.orders) {
      const age = this.now - Math.max(order.since, order.pickupAt);
      if (order.status === "open" && age >= WAIT) order.status = "expired";
      if (onJob(order) && age >= ABANDON) order.status = "cancelled";
    }
    for (const [id, presence] of sweeping ? this.seen : []) {
      if (this.now - presence.at >= HOUR) presence.online = false;
      this.eraseIfIdle(id);
    }
  }

  report(id, { online }) {
    if (!this.seen.has(id)) return "forbidden";
    this.seen.set(id, { online, at: this.now });
    this.eraseIfIdle(id);
    return "ok";
  }

  place(customerId, id, aheadMs) {
    if (this.activeOrders(customerId)[0]) return "active_order";
    const pickupAt = aheadMs ? this.now + aheadMs : -Infinity;
    this.orders.push({ id, customerId, status: "open", since: this.now, pickupAt, withdrawn: [] });
    return "ok";
  }

  accept(id, order) {
    if (!this.seen.has(id) || order.customerId === id) return "forbidden";
    if (order.withdrawn.includes(id)) return "withdrawn";
    if (order.providerId === id && order.status !== "cancelled") return "ok";
    if (order.status !== "open") return gone(order);
    if (this.activeOrders(id)[1]) return "active_job";
    if (!this.available(id)) return "offline";
    if (this.recentWithdrawals(id) >= 5) return this.meet("withdrawal limit", "rate_limited");
    return this.move(order, "accepted", { providerId: id });
  }

  step(id, order, step, reason) {
    if (order.withdrawn.includes(id)) return step === "cancelled" ? "ok" : "bad_transition";
    const isCustomer = order.customerId === id;
    if (!isCustomer && order.providerId !== id) return "not_found";
    if (isCustomer && step !== "cancelled") return "forbidden";
    if (order.status === step) return "ok";
    if (step !== "cancelled") {
      if (order.status !== BEFORE[step]) return "bad_transition";
      return this.later(order) ? this.meet("too early", "bad_transition") : this.move(order, step);
    }
    if (isCustomer && order.status === "in_progress" && this.now - order.since >= OVERDUE) {
      return this.meet("overdue", this.move(order, "cancelled"));
    }
    if (!active(order) || order.status === "in_progress") return "bad_transition";
    if (isCustomer) return this.move(order, "cancelled");
    this.withdrawals.push({ by: id, at: this.now });
    order.withdrawn.push(id);
    const reopenReason = reason === "Vehicle problem" ? reason : null;
    return this.move(order, "open", { providerId: null, reopenReason });
  }

  openList(id, when) {
    if (!this.available(id)) return undefined;
    return this.orders
      .filter((order) => order.status === "open")
      .filter((order) => order.customerId !== id && !order.withdrawn.includes(id))
      .filter((order) => !when || this.later(order) === (when === "later"))
      .map((order) => order.id)
      .sort();
  }

  showsPosition(id, order) {
    if (![order.customerId, order.providerId].includes(id) || !this.underWay(order)) return false;
    const { at } = this.seen.get(order.providerId);
    return at !== null && at >= order.pickupAt - HOUR;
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
