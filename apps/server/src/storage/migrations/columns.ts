import type { ColumnDefinitionBuilder as Column, RawBuilder } from "kysely";

/** The only column types that the two databases spell differently. */
export interface ColumnTypes {
  bytes: "blob" | "bytea";
  /** Text that sorts by its bytes, as it does in JavaScript, whatever the database's locale. */
  sortableText: RawBuilder<unknown>;
}

export const key = (column: Column) => column.primaryKey().notNull();
export const required = (column: Column) => column.notNull();
export const user = (column: Column) => column.references("users.id");
