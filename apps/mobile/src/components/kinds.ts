import { orderKindSchema } from "@ride-cargo/core";
import { PackageIcon, UsersIcon } from "../ui/icons";
import { KIND_NAMES } from "../wording/orders";

export const KIND_ICONS = { passenger: UsersIcon, cargo: PackageIcon } as const;

export const KIND_SEGMENTS = orderKindSchema.options.map((value) => ({
  value,
  label: KIND_NAMES[value],
  icon: KIND_ICONS[value],
}));
