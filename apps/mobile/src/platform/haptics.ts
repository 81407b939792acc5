import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** The tap that answers a long press. */
export function haptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
}
