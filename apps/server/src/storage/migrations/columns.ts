import type { ColumnDefinitionBuilder as Column, RawBuilder } from "kysely";

/** The only column types in which the two databases differ. */
export interface ColumnTypes {
  bytes: "blob" | "bytea";
  /** Text that sorts by its bytes, as it does in JavaScript, whatever the database's locale. */
  sortableText: RawBuilder<unknown>;
  /** The size of an `integer`. */
  integerBits: 32 | 64;
}

export const key = (column: Column) => column.primaryKey().notNull();
export const required = (column: Column) => column.notNull();
export const user = (column: Column) => column.references("users.id");
