import type * as phone from "./share";

export const openShareSheet: typeof phone.openShareSheet = async (url) => {
  if (!("share" in navigator)) return false;
  return navigator.share({ url }).then(
    () => true,
    (error: unknown) => error instanceof DOMException && error.name === "AbortError",
  );
};
