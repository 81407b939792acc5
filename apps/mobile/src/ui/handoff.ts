import { writeClipboard } from "../platform/clipboard";
import { openShareSheet } from "../platform/share";
import { openAppSettings } from "../platform/system-settings";
import { confirm } from "./prompts";
import { showToast } from "./toast";

export async function copyText(text: string, confirmation = "Copied"): Promise<void> {
  showToast((await writeClipboard(text).catch(() => false)) ? confirmation : "Couldn't copy.");
}

/** Opens the share sheet, or copies the link where there is none. */
export async function shareLink(link: string): Promise<void> {
  if (!(await openShareSheet(link).catch(() => false))) await copyText(link, "Link copied");
}

/** Leads to where a denied permission can be granted. A page cannot open a browser's settings, so it gives directions. */
export async function openSystemSettings(): Promise<void> {
  if (await openAppSettings()) return;
  await confirm({
    title: "Change it in your browser",
    message: "Select the icon to the left of the address, open this site's settings and allow the permission.",
    confirmLabel: "OK",
    cancelLabel: null,
  });
}
