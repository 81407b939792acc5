import type * as phone from "./app-state";

export const appPhase: typeof phone.appPhase = () => {
  if (document.visibilityState === "hidden") return "background";
  return document.hasFocus() ? "front" : "inactive";
};

export const onAppPhase: typeof phone.onAppPhase = (listener) => {
  const watching = new AbortController();
  const report = () => listener(appPhase());
  document.addEventListener("visibilitychange", report, watching);
  window.addEventListener("focus", report, watching);
  window.addEventListener("blur", report, watching);
  return () => watching.abort();
};
