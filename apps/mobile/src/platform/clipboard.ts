import { setStringAsync } from "expo-clipboard";

/** Resolves false if the browser did not allow it. */
export const writeClipboard = (text: string): Promise<boolean> => setStringAsync(text);
