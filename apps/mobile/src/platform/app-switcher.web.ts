import type * as phone from "./app-switcher";

/** A browser offers no such protection, so the lock's own cover is all that there is. */
export const setHiddenInAppSwitcher: typeof phone.setHiddenInAppSwitcher = async () => {};
