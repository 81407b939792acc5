import type { Feature } from "../../navigation/feature";

export const premiumFeature: Feature = { screens: {} };
