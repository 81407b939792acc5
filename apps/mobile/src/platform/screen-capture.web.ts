import type * as phone from "./screen-capture";

/** A page has no say over screenshots. */
export const blockScreenCapture: typeof phone.blockScreenCapture = () => () => {};
