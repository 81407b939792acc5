import { EXPORT_PATH, Refusal } from "@messenger/contract";
import { remoteSource, useAccount, useAction } from "../../account";
import { fileExports, type FileExport } from "../../platform/file-export";
import { showMenu, showToast } from "../../ui";

const FILE = { name: "secure-messenger-data.json", mime: "application/json", sizeBytes: 0 };

export function useDataExport() {
  const account = useAccount();
  const download = useAction(async (way: FileExport) => {
    // A browser would fail in its own download list, where it is easily missed.
    if (account.store.getState().connection !== "online") {
      throw new Refusal("unavailable", "You're offline. Connect to download your data.");
    }
    const transfer = { signal: new AbortController().signal, onProgress() {} };
    if (await way.run(remoteSource(account, EXPORT_PATH), FILE, transfer)) showToast("Saved");
  });

  function start() {
    const items = fileExports.map((way) => ({ label: way.label, onPress: () => download.mutate(way) }));
    if (items.length === 1) items[0]?.onPress();
    else showMenu({ title: "Download my data", items });
  }
  return { start, busy: download.isPending };
}
