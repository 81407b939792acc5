import { catchUpChats, createGroup, listMessages, openChat, type ChatId, type RequestInput } from "@messenger/contract";
import type { TestServer, TestSocket, TestUser } from "./server";

/** A person with an open socket. */
export type Chatter = TestUser & {
  socket: TestSocket;
  say: (chatId: ChatId, text: string, extra?: Partial<RequestInput<"message:send">>) => ReturnType<typeof say>;
};

const say = (socket: TestSocket, chatId: ChatId, text: string, extra = {}) =>
  socket.request("message:send", { chatId, clientId: crypto.randomUUID(), text, ...extra });

export async function connected(user: TestUser): Promise<Chatter> {
  const socket = await user.connect();
  return Object.assign(user, {
    socket,
    say: (chatId: ChatId, text: string, extra = {}) => say(socket, chatId, text, extra),
  });
}

export const chatters = <const Names extends string[]>(server: TestServer, ...names: Names) =>
  Promise.all(names.map(async (name) => connected(await server.createUser(name)))) as Promise<{
    [Index in keyof Names]: Chatter;
  }>;

export const privateChat = async (opener: TestUser, peer: TestUser) =>
  (await opener.api(openChat, { body: { userId: peer.id } })).chatId;

export async function groupOf(owner: TestUser, members: TestUser[], type: "group" | "channel" = "group") {
  const body = { type, title: "Allotment", userIds: members.map(({ id }) => id) };
  return (await owner.api(createGroup, { body })).chatId;
}

/** The chat as the server would tell it to this person, or undefined if they are not in it. */
export async function viewOf(user: TestUser, chatId: ChatId, rev: number | null = null) {
  return (await user.api(catchUpChats, { body: { chats: [{ chatId, rev, membershipRev: 0 }] } })).chats[0];
}

export const pageOf = (user: TestUser, chatId: ChatId, query = {}) =>
  user.api(listMessages, { params: { chatId }, query });

export const textsOf = async (user: TestUser, chatId: ChatId) =>
  (await pageOf(user, chatId)).messages.filter(({ kind }) => kind !== "system").map(({ text }) => text);
