import type * as phone from "./server-address";

export const fixedServerUrl: typeof phone.fixedServerUrl = location.origin;

export const suggestedServerUrl: typeof phone.suggestedServerUrl = location.origin;
