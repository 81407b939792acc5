import type { UserId } from "@messenger/contract";
import { useAccount } from "../../account";
import { showChat } from "../../navigation";
import { showError } from "../../ui";

/** Opens my secret chat with someone, or says why there can be none. */
export function useStartSecretChat(): (userId: UserId) => Promise<void> {
  const { chats } = useAccount();
  return (userId) => chats.openSecretWith(userId).then((chatId) => showChat(chatId), showError);
}
