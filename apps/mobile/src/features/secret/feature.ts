import type { Feature } from "../../navigation/feature";

export const secretFeature: Feature = { screens: {} };
