import { canSendTo, standingIn } from "@messenger/client";
import { canReact, type Message } from "@messenger/contract";
import { showError } from "../../../ui";
import type { Conversation } from "../context";

export function mayReact({ account, chatIn }: Conversation, message: Message): boolean {
  const state = account.store.getState();
  const chat = chatIn(state);
  return canReact(standingIn(chat, account.userId), message) && (chat.peerId === null || canSendTo(chat, state));
}

export function toggleReaction(conversation: Conversation, message: Message, emoji: string): void {
  if (!mayReact(conversation, message)) return;
  conversation.account.messages.toggleReaction({ chatId: message.chatId, seq: message.seq }, emoji).catch(showError);
}
