import type * as phone from "./network";

// NetInfo follows only `navigator.connection` in Chromium, which does not change on every loss of the network.
export const onNetwork: typeof phone.onNetwork = (listener) => {
  const watching = new AbortController();
  const report = () => listener(navigator.onLine);
  window.addEventListener("online", report, watching);
  window.addEventListener("offline", report, watching);
  report();
  return () => watching.abort();
};
