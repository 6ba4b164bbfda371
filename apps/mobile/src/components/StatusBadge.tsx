import type { OrderStatus } from "@ride-cargo/core";
import { Badge } from "../ui/Badge";
import type { Tint } from "../ui/tints";
import { STATUS_NAMES } from "../wording/orders";

const STATUS_TINTS: Record<OrderStatus, Tint> = {
  open: "caution",
  accepted: "info",
  arrived: "good",
  in_progress: "info",
  completed: "good",
  cancelled: "bad",
  expired: "neutral",
};

export function StatusBadge({ status }: { status: OrderStatus }) {
  return <Badge tint={STATUS_TINTS[status]} label={STATUS_NAMES[status]} testID="order-status" />;
}
