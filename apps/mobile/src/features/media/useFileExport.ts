import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useAccount } from "../../account";
import { type FileExport, fileExports } from "../../platform/file-export";
import { showError, showToast } from "../../ui";
import { type MediaFile, openMedia } from "./media-file";

const ICONS = { Save: Download, Share };
/** The app or download that was handed a decrypted copy reads it some time after taking it. */
const HANDOVER_MS = 10 * 60_000;

/** The ways to save or share a file on this device, and the download that one of them is waiting for. */
export function useFileExport(file: MediaFile) {
  const account = useAccount();
  const [download, setDownload] = useState<{ progress: number; onCancel: () => void } | null>(null);

  async function run(way: FileExport) {
    const cancelling = new AbortController();
    const onProgress = (progress: number) => setDownload({ progress, onCancel: () => cancelling.abort() });
    const transfer = { signal: cancelling.signal, onProgress };
    onProgress(0);
    try {
      const opened = await openMedia(account, file, "file", transfer);
      const saved = await way.run(opened, file, transfer).finally(() => setTimeout(opened.release, HANDOVER_MS));
      if (saved) showToast("Saved");
    } catch (error) {
      if (!cancelling.signal.aborted) showError(error);
    } finally {
      setDownload(null);
    }
  }

  const actions = fileExports.map((way) => ({
    label: way.label,
    icon: ICONS[way.label],
    disabled: download !== null,
    onPress: () => void run(way),
  }));
  return { actions, download };
}
