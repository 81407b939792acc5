import {
  getMessage,
  listMessages,
  type ChatId,
  type Message,
  type MessagePage,
  type MessageRef,
} from "@messenger/contract";
import type { Api, ChatActions } from "../interface";
import type { Replica } from "../replica/replica";
import { isOutdated } from "../replica/update";
import { asRefusal, unreachable } from "../transport/errors";

type Where = Parameters<ChatActions["loadPage"]>[1];

const ATTEMPTS = 3;

/** Fetches history into the replica. */
export class Pages {
  constructor(
    private readonly api: Api,
    private readonly replica: Replica,
    /** Asks for a chat to be caught up. */
    private readonly catchUp: (chatId: ChatId) => Promise<void>,
  ) {}

  loadPage(chatId: ChatId, where?: Where): Promise<void> {
    return this.load(chatId, () => this.api(listMessages, { params: { chatId }, query: where ?? {} }));
  }

  /** Null if I may not see the message. */
  async loadMessage({ chatId, seq }: MessageRef): Promise<Message | null> {
    const cached = () => this.replica.chats.get(chatId)?.messages[seq] ?? null;
    if (cached()) return cached();
    try {
      await this.load(chatId, async () => {
        const { rev, message } = await this.api(getMessage, { params: { chatId, seq } });
        return { rev, messages: [], fromSeq: 1, toSeq: 0, quoted: [message] };
      });
    } catch (error) {
      if (asRefusal(error).code !== "not_found") throw error;
    }
    return cached();
  }

  private async load(chatId: ChatId, fetchPage: () => Promise<MessagePage>): Promise<void> {
    const { replica } = this;
    if (!replica.chats.has(chatId)) await this.catchUp(chatId);
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const { epoch } = replica.account;
      const page = await fetchPage();
      const chat = replica.chats.get(chatId);
      if (!chat) return;
      if (epoch !== replica.account.epoch || isOutdated(chat, page)) continue;
      return replica.apply(chatId, { type: "page", page });
    }
    throw unreachable();
  }
}
