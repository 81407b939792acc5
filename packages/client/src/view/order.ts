import type { ChatId } from "@messenger/contract";
import { lastActivity } from "../replica/chat";
import type { Chat } from "../state";

type List = "chatOrder" | "requestOrder";

interface Place {
  list: List;
  pinnedAt: number;
  activeAt: number;
}

function placeOf(chat: Chat | undefined): Place | null {
  if (!chat) return null;
  const { info, membership, pending } = chat;
  const isEmpty = !chat.lastMessage && pending.length === 0 && membership.pinnedAt === null;
  if (isEmpty && (info.type === "private" || info.type === "bot" || membership.isRequest)) return null;
  return {
    list: membership.isRequest ? "requestOrder" : "chatOrder",
    pinnedAt: membership.pinnedAt ?? -1,
    activeAt: Math.max(lastActivity(chat), pending.at(-1)?.createdAt ?? 0),
  };
}

/** Keeps the chat list and the requests sorted, by moving only the chats that changed. */
export class ChatOrder {
  lists: Record<List, readonly ChatId[]> = { chatOrder: [], requestOrder: [] };
  private readonly places = new Map<ChatId, Place>();

  update(chatId: ChatId, chat: Chat | undefined): void {
    const [from, to] = [this.places.get(chatId), placeOf(chat)];
    const before = this.lists;
    const oldIndex = from ? this.indexFor(before[from.list], chatId, from) : -1;
    if (to) this.places.set(chatId, to);
    else this.places.delete(chatId);
    if (to && from?.list === to.list && this.fitsAt(before[to.list], oldIndex, to)) return;

    const lists = { chatOrder: before.chatOrder, requestOrder: before.requestOrder };
    if (from) lists[from.list] = before[from.list].filter((_, index) => index !== oldIndex);
    if (to) {
      const list = [...lists[to.list]];
      list.splice(this.indexFor(list, chatId, to), 0, chatId);
      lists[to.list] = list;
    }
    this.lists = lists;
  }

  private precedes(otherId: ChatId | undefined, chatId: ChatId, place: Place): boolean {
    const other = otherId && this.places.get(otherId);
    if (!otherId || !other) return false;
    const lead = other.pinnedAt - place.pinnedAt || other.activeAt - place.activeAt;
    return lead === 0 ? otherId < chatId : lead > 0;
  }

  private fitsAt(list: readonly ChatId[], index: number, place: Place): boolean {
    const chatId = list[index];
    if (!chatId || this.precedes(list[index + 1], chatId, place)) return false;
    return index === 0 || this.precedes(list[index - 1], chatId, place);
  }

  private indexFor(list: readonly ChatId[], chatId: ChatId, place: Place): number {
    let [low, high] = [0, list.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.precedes(list[middle], chatId, place)) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
