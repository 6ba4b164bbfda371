import { z } from "zod";
import { Refusal } from "../../refusal";

/** In `?role=&cursor=`, an optional value left blank is one not given. */
export function queryValidator(schema: z.ZodType | undefined) {
  const shape: Record<string, z.ZodType> = schema instanceof z.ZodObject ? schema.shape : {};
  const optional = Object.keys(shape).filter((key) => shape[key]?.safeParse(undefined).success);
  return (query: unknown) => {
    const values = query as Record<string, unknown>;
    for (const key of optional) if (values[key] === "") values[key] = undefined;
    return validate(schema, values);
  };
}

/** For a rule with no message of its own, where zod's would not be fit to show. */
function plainMessage(issue: z.core.$ZodRawIssue) {
  const field = issue.path?.filter((step) => typeof step === "string").at(-1);
  if (!field) return "Send a JSON object";
  if (issue.input === undefined) return `Give a value for ${field}`;
  if (issue.code === "invalid_value") return `Choose ${field} from: ${issue.values.join(", ")}`;
  if (issue.code !== "too_big") return `That is not a valid ${field} value`;
  return `The limit for ${field} is ${issue.maximum}${issue.origin === "string" ? " characters" : ""}`;
}

const WORDING = { error: plainMessage };

export function validate(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  // Passing the wording slows every call, so it is passed only once the input has failed.
  const plain = schema.safeParse(input);
  const { data, error } = plain.success ? plain : schema.safeParse(input, WORDING);
  if (!error) return data;

  const fields: Record<string, string> = {};
  for (const { path, message } of error.issues) {
    const field = path.filter((step) => typeof step === "string").join(".");
    if (field) fields[field] ??= message;
  }
  const [first] = Object.values(fields);
  if (first) throw new Refusal("invalid", { message: first, fields });
  throw new Refusal("invalid", { message: error.issues[0]?.message });
}
