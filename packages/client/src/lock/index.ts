export { AUTO_LOCK_DELAYS_MS, openAppLock, type AppLock } from "./app-lock";
export { PASSCODE_LENGTH } from "./passcode";
