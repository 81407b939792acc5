import { config } from "zod";

// Hermes would have to compile the code that zod generates, on the phone, at each launch.
config({ jitless: true });
