import type { z } from "zod";
import { Refusal } from "../../refusal";

export function validate(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(input);
  if (!error) return data;

  const fields: Record<string, string> = {};
  for (const { path, message } of error.issues) {
    const field = path.filter((step) => typeof step === "string").join(".");
    if (field) fields[field] ??= message;
  }
  const [first] = Object.values(fields);
  if (first) throw new Refusal("invalid", { message: first, fields });
  const [issue] = error.issues;
  throw new Refusal("invalid", {
    message: issue?.code === "invalid_type" ? "Send a JSON object" : issue?.message,
  });
}
