import type * as phone from "./haptics";

export const haptic: typeof phone.haptic = () => {};
