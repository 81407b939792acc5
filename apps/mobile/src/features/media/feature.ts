import type { Feature } from "../../navigation/feature";

export const mediaFeature: Feature = { screens: {} };
