import { config } from "zod";

// Imported before any schema. zod would otherwise try `eval`, which the page's policy forbids.
config({ jitless: true });
