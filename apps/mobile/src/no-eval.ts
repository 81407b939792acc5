import { config } from "zod";

// The page's content policy forbids eval, and zod would try it as the first schema is built.
config({ jitless: true });
