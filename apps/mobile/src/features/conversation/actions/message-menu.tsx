import { canSendTo, describeMessage, standingIn, type Account, type PendingMessage } from "@messenger/client";
import { updateGroup, type Message } from "@messenger/contract";
import Copy from "lucide-react-native/icons/copy";
import Forward from "lucide-react-native/icons/forward";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Reply from "lucide-react-native/icons/reply";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import { Keyboard } from "react-native";
import { navigate } from "../../../navigation";
import { closeMenu, confirm, copyText, showMenu, type MenuItem } from "../../../ui";
import type { Conversation } from "../context";
import { authorOf } from "../rows/author";
import { EmojiPicker } from "./EmojiPicker";
import { MessageSummary } from "./MessageSummary";
import { offeredActions, type MessageAction } from "./offered";
import { QuickReactions } from "./QuickReactions";
import { mayReact, toggleReaction } from "./reacting";
import { Reactors } from "./Reactors";

export async function setPinned({ account, chatId }: Conversation, pinnedSeq: number | null): Promise<void> {
  await account.api(updateGroup, { params: { chatId }, body: { pinnedSeq } });
}

function menuItems(conversation: Conversation, message: Message): Record<MessageAction, MenuItem> {
  const { account, subject } = conversation;
  const { chatId, seq } = message;

  async function remove(scope: "me" | "everyone", title: string, consequence: string) {
    if (!(await confirm({ title, message: consequence, confirmLabel: "Delete", destructive: true }))) return;
    await account.messages.remove({ chatId, seq }, scope);
  }

  return {
    reply: { label: "Reply", icon: Reply, onPress: () => subject.setState({ mode: "reply", seq }, true) },
    forward: { label: "Forward", icon: Forward, onPress: () => navigate("Forward", { chatId, seq }) },
    copy: { label: "Copy", icon: Copy, onPress: () => copyText(message.text ?? "") },
    reactors: {
      label: "Who reacted",
      icon: Users,
      onPress: () => showMenu({ title: "Reactions", header: <Reactors chatId={chatId} seq={seq} />, items: [] }),
    },
    pin: { label: "Pin message", icon: Pin, onPress: () => setPinned(conversation, seq) },
    unpin: { label: "Unpin message", icon: PinOff, onPress: () => setPinned(conversation, null) },
    edit: { label: "Edit", icon: Pencil, onPress: () => subject.setState({ mode: "edit", seq }, true) },
    deleteForMe: {
      label: "Delete for me",
      icon: Trash,
      destructive: true,
      onPress: () => remove("me", "Delete for you?", "It goes from all your devices. Others still see it."),
    },
    deleteForEveryone: {
      label: "Delete for everyone",
      icon: Trash,
      destructive: true,
      onPress: () => remove("everyone", "Delete for everyone?", "Everyone will see “Message deleted” in its place."),
    },
  };
}

export function showMessageMenu(conversation: Conversation, message: Message): void {
  const { account, chatIn } = conversation;
  const state = account.store.getState();
  const chat = chatIn(state);
  const actions = offeredActions({
    standing: standingIn(chat, account.userId),
    message,
    pinnedSeq: chat.info.pinnedSeq,
    reachable: canSendTo(chat, state) && !chat.membership.isRequest,
    now: account.now(),
  });
  const items = menuItems(conversation, message);
  const firstChange = actions.findIndex((action) => action === "edit" || action === "deleteForMe");

  function react(emoji: string) {
    closeMenu();
    toggleReaction(conversation, message, emoji);
  }
  const showPicker = () => showMenu({ title: "React", header: <EmojiPicker onPick={react} />, items: [] });

  Keyboard.dismiss();
  showMenu({
    header: (
      <>
        <MessageSummary
          author={authorOf(chat, state, message.senderId).name}
          at={message.createdAt}
          text={describeMessage(message, state.profiles)}
        />
        {mayReact(conversation, message) && (
          <QuickReactions mine={message.myReactions ?? []} onPick={react} onMore={showPicker} />
        )}
      </>
    ),
    items: actions.map((action, index) => ({ ...items[action], separated: index > 0 && index === firstChange })),
  });
}

export function showPendingMenu({ messages }: Account, { clientId, status, text }: PendingMessage): void {
  Keyboard.dismiss();
  showMenu({
    items: [
      status === "failed" && { label: "Retry", icon: RotateCw, onPress: () => messages.retry(clientId) },
      text !== "" && { label: "Copy", icon: Copy, onPress: () => copyText(text) },
      { label: "Discard", icon: Trash, destructive: true, onPress: () => messages.discard(clientId) },
    ],
  });
}
