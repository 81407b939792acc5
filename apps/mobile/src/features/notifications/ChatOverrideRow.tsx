import { chatTitle } from "@messenger/client";
import type { ChatId } from "@messenger/contract";
import { useAccount, useAccountState, useChat } from "../../account";
import { navigate } from "../../navigation";
import { ChatAvatar, Row } from "../../ui";
import { describeOverrides } from "./wording";

export function ChatOverrideRow({ chatId }: { chatId: ChatId }) {
  const account = useAccount();
  const chat = useChat(chatId);
  const title = useAccountState(({ profiles }) => (chat ? chatTitle(chat, profiles) : ""));
  if (!chat) return null;
  return (
    <Row
      leading={<ChatAvatar chat={chat} />}
      label={title}
      description={describeOverrides(chat, account.now())}
      onPress={() => navigate("ChatNotifications", { chatId })}
    />
  );
}
