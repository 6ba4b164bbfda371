import { z } from "zod";

export const takingsSchema = z.object({ jobs: z.int(), amount: z.number(), currency: z.string() });
export type Takings = z.output<typeof takingsSchema>;
