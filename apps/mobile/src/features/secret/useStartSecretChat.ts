import { Refusal, type UserId } from "@messenger/contract";
import { useAccount } from "../../account";
import { showChat } from "../../navigation";
import { confirm, showError } from "../../ui";

/** Opens my secret chat with someone, or says why there can be none. */
export function useStartSecretChat(): (userId: UserId) => Promise<void> {
  const { chats } = useAccount();
  return async (userId) => {
    try {
      showChat(await chats.openSecretWith(userId));
    } catch (error) {
      if (!(error instanceof Refusal && error.code === "no_secret_key")) return showError(error);
      await confirm({ title: "No secret chat", message: error.message, confirmLabel: "OK", cancelLabel: null });
    }
  };
}
