import type { SettingsChange } from "@messenger/contract";
import { useAccount, useAction } from "../../account";
import { describeError, showToast } from "../../ui";

export const showNotSaved = (error: unknown) => showToast(`Not saved. ${describeError(error)}`);

/** The change shows at once. If the server does not take it, it is undone and the user is told. */
export function useSaveSettings() {
  const { people } = useAccount();
  return useAction((change: SettingsChange) => people.updateSettings(change), { onError: showNotSaved });
}
