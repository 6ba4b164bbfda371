import type { z } from "zod";

/** Reports the problems that inner schemas found as the form's own, each on its field. */
export function relayIssues(context: z.RefinementCtx, ...errors: (z.ZodError | undefined)[]) {
  for (const { path, message } of errors.flatMap((error) => error?.issues ?? [])) {
    context.addIssue({ code: "custom", path, message });
  }
}
