import { confirm, openSystemSettings } from "../../ui";

const WORDING = {
  microphone: { title: "Microphone access is off", message: "Allow it in settings to record voice messages." },
  photos: { title: "Photo access is off", message: "Allow it in settings to send photos and videos." },
  files: { title: "File access is off", message: "Allow it in settings to send files." },
};

export async function promptForPermission(needed: keyof typeof WORDING): Promise<void> {
  if (await confirm({ ...WORDING[needed], confirmLabel: "Open settings", cancelLabel: "Not now" })) {
    await openSystemSettings();
  }
}
