import type { Chat } from "@messenger/client";
import { catchUpChats, listMessages, syncAccount, type ChatId, type Message } from "@messenger/contract";
import { expect } from "bun:test";
import type { TestDevice } from "./device";
import type { TestUser } from "./user";

/** All that the server lets this person see of a chat, oldest first. */
export async function wholeHistory(user: TestUser, chatId: ChatId): Promise<Message[]> {
  const messages: Message[] = [];
  let before: number | undefined;
  while (before !== 1) {
    const page = await user.api(listMessages, { params: { chatId }, query: { before } });
    messages.unshift(...page.messages);
    before = page.fromSeq;
  }
  return messages;
}

/** What is not encrypted in a secret chat's message. */
const frameOf = ({ id, seq, rev, senderId, clientId, deletedAt }: Message) => ({
  id,
  seq,
  rev,
  senderId,
  clientId,
  deletedAt,
});

const isCached = (chat: Chat, { seq }: Message) =>
  seq in chat.messages || chat.ranges.some(([from, to]) => from <= seq && seq <= to);

/** Asserts that all that a device shows equals what the server would tell it afresh. */
export async function expectToMatchServer(device: TestDevice, user: TestUser): Promise<void> {
  const { me, relations, heads } = await user.api(syncAccount, { query: {} });
  const wanted = heads.map(({ chatId }) => ({ chatId, rev: null, membershipRev: 0 }));
  const { chats } = await user.api(catchUpChats, { body: { chats: wanted } });

  expect(device.state.me).toEqual(me);
  expect(device.state.relations).toEqual(Object.fromEntries(relations.map((relation) => [relation.userId, relation])));
  expect(Object.keys(device.state.chats).sort()).toEqual(heads.map(({ chatId }) => chatId).sort());

  for (const { changes: _, hidden: __, lastMessage, ...facts } of chats) {
    const history = await wholeHistory(user, facts.info.id);
    const chat = device.chat(facts.info.id);
    const { info, membership, rev, lastSeq, readSeq, ticks, unread, unreadMentions } = chat;
    const comparable = (message: Message | null) => (message && info.type === "secret" ? frameOf(message) : message);
    expect({ info, membership, rev, lastSeq, readSeq, ticks, unread, unreadMentions }).toEqual(facts);
    expect(comparable(chat.lastMessage)).toEqual(comparable(lastMessage));
    expect(Object.values(chat.messages).map(comparable)).toEqual(
      history.filter((message) => isCached(chat, message)).map(comparable),
    );
  }
}
