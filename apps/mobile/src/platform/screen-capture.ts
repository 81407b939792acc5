import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";

/** Keeps the app out of screenshots and recordings until the returned function is called, by each holder of a key. */
export function blockScreenCapture(key: string): () => void {
  preventScreenCaptureAsync(key).catch((error: unknown) => console.warn("Screen capture could not be blocked", error));
  return () => void allowScreenCaptureAsync(key).catch(() => {});
}
