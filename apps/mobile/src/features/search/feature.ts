import type { Feature } from "../../navigation/feature";

export const searchFeature: Feature = { screens: {} };
