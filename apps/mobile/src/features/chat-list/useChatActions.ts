import type { Account, Chat } from "@messenger/client";
import { isDirect, leaveChat, Refusal } from "@messenger/contract";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Check from "lucide-react-native/icons/check";
import Eraser from "lucide-react-native/icons/eraser";
import LogOut from "lucide-react-native/icons/log-out";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Trash from "lucide-react-native/icons/trash";
import { useAccount } from "../../account";
import { confirm, showMenu, type IconShape, type MenuItem } from "../../ui";
import { leaveGroup } from "../groups/leave";
import { useMuteSheet } from "../notifications/useMuteSheet";
import { useOfferPremium } from "../premium/useOfferPremium";

export type ChatAction = MenuItem & { icon: IconShape };

async function deleteChat(account: Account, chat: Chat): Promise<void> {
  const { id: chatId, type } = chat.info;
  const clear = () => account.chats.updateMembership(chatId, { clearedSeq: chat.lastSeq, pinned: false });
  if (!isDirect(type)) {
    return showMenu({
      title: `Leave this ${type}, or only clear it?`,
      items: [
        { label: "Clear history", description: "For you only. You stay in it.", icon: Eraser, onPress: clear },
        { label: `Leave ${type}`, icon: LogOut, destructive: true, onPress: () => leaveGroup(account, chat) },
      ],
    });
  }
  const message =
    type === "secret"
      ? "This ends the secret chat for both of you, and removes its messages from this device."
      : "Its messages are removed for you only. The other side keeps them.";
  if (!(await confirm({ title: "Delete this chat?", message, confirmLabel: "Delete", destructive: true }))) return;
  if (type !== "secret") return clear();
  await account.api(leaveChat, { params: { chatId } });
  await account.chats.refresh(chatId);
}

/** What a swipe reveals, and what the row's menu lists. */
export function useChatActions(chat: Chat, muted: boolean): ChatAction[] {
  const account = useAccount();
  const openMuteSheet = useMuteSheet();
  const offerPremium = useOfferPremium();
  const chatId = chat.info.id;
  const pinned = chat.membership.pinnedAt !== null;

  async function togglePin() {
    try {
      await account.chats.updateMembership(chatId, { pinned: !pinned });
    } catch (error) {
      if (!(error instanceof Refusal && error.code === "pin_limit")) throw error;
      await offerPremium("pinnedChats");
    }
  }

  const remove = { label: "Delete", icon: Trash, destructive: true, onPress: () => deleteChat(account, chat) };
  if (chat.membership.isRequest) {
    return [
      { label: "Accept", icon: Check, onPress: () => account.chats.updateMembership(chatId, { accepted: true }) },
      remove,
    ];
  }
  return [
    { label: pinned ? "Unpin" : "Pin", icon: pinned ? PinOff : Pin, onPress: togglePin },
    { label: muted ? "Unmute" : "Mute", icon: muted ? Bell : BellOff, onPress: () => openMuteSheet(chatId) },
    remove,
  ];
}
