import type * as phone from "./system-settings";

export const openAppSettings: typeof phone.openAppSettings = async () => false;
