import type { Biometrics } from "./biometrics";

export const biometrics: Biometrics = { name: async () => null, prompt: async () => false };
