import type { Feature } from "../../navigation/feature";

export const groupsFeature: Feature = { screens: {} };
