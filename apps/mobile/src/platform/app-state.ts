import { AppState } from "react-native";

/** "inactive" is visible but not in use: the app switcher, a system dialog, or another window having the focus. */
export type AppPhase = "front" | "inactive" | "background";

export function appPhase(): AppPhase {
  if (AppState.currentState === "active") return "front";
  return AppState.currentState === "inactive" ? "inactive" : "background";
}

export function onAppPhase(listener: (phase: AppPhase) => void): () => void {
  const subscription = AppState.addEventListener("change", () => listener(appPhase()));
  return () => subscription.remove();
}
