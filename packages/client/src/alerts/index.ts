export { startAlerts, type Alerts } from "./alerts";
export type { Reason as AlertReason } from "./decide";
export type { LoggedDecision } from "./decision-log";
export type { AlertsState } from "./device-state";
export { alertTargetSchema } from "./gateway";
export type { Alert, AlertChannel, AlertPermission, AlertResponse, AlertTarget, PushGateway } from "./gateway";
export { isSameKeyword } from "./keywords";
export { badgeCount, isMuted, kindOf, mutedUntil, previewOf, type ChatKind } from "./levels";
export { pausedUntil, quietUntil, type QuietHours } from "./quiet-hours";
