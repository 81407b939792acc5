import type { Feature } from "../../navigation/feature";

export const botsFeature: Feature = { screens: {} };
