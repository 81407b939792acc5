import { useEffect } from "react";
import { useAccount, useAccountState } from "../../account";
import { navigate } from "../../navigation";
import { confirm } from "../../ui";

const SUGGESTED_KEY = "app-lock-suggested.v1";

/** Asks once, at a device's first start, if the account uses an app lock elsewhere. */
export function useLockSuggestion(): void {
  const { lock, storage, store } = useAccount();
  const synced = useAccountState(({ lastSyncAt }) => lastSyncAt !== null);

  useEffect(() => {
    async function suggest() {
      if (await storage.get(SUGGESTED_KEY)) return;
      await storage.set(SUGGESTED_KEY, "yes");
      if (!store.getState().me.settings.appLock || lock.state.getState().enabled) return;
      const wanted = await confirm({
        title: "Lock this device too?",
        message: "You use an app lock on another device. Each device has its own passcode.",
        confirmLabel: "Set a passcode",
        cancelLabel: "Not now",
      });
      if (wanted) navigate("AppLock");
    }
    // With a full disk the question waits for a later start.
    if (synced) suggest().catch(() => {});
  }, [synced, lock, storage, store]);
}
