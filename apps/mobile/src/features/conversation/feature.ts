import type { Feature } from "../../navigation/feature";

export const conversationFeature: Feature = { screens: {} };
