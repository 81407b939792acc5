import type { ChatId, RequestInput, RequestName, ServerEventName, UserId } from "@messenger/contract";
import type { TestSocket, TestUser } from "./server";

/** What one viewer knows, and so can ask about. Each name also fills the path parameter of that name. */
export interface Scene {
  /** The person whose privacy is under test. */
  userId: UserId;
  username: string;
  key: string;
  /** The viewer's private chat with them, a group, and a chat that holds a forward of theirs. */
  chatIds: ChatId[];
  /** A group of the viewer's own, to change and destroy. */
  spare: { chatId: ChatId; code: string };
  bot: { botId: UserId; token: string };
  attachmentId: string;
}

interface Call {
  params?: object;
  query?: Record<string, string>;
  body?: unknown;
  /** The call is meant to be malformed, since a real one would need a password, a picture or an upload. */
  malformed?: true;
}

const PLAIN = () => ({});
const MALFORMED = () => ({ body: {}, malformed: true }) as const;
const inSpare = (body?: unknown) => (scene: Scene) => ({ params: scene.spare, body });
const NO_ID = "00000000-0000-4000-8000-000000000000";

/**
 * How a viewer calls each route of the OpenAPI document, in this order. A new route needs one line here. A path with
 * `{chatId}` is called for each of the scene's chats, unless `params` names one.
 */
export const ROUTES: Record<string, (scene: Scene) => Call> = {
  "get /me": PLAIN,
  "patch /me": () => ({ body: { bio: "Mine" } }),
  "get /usernames/check": (scene) => ({ query: { q: scene.username } }),
  "patch /me/settings": () => ({ body: { theme: "dark" } }),
  "put /me/avatar": PLAIN,
  "delete /me/avatar": PLAIN,
  "get /users/{userId}/avatar/{key}": PLAIN,
  "get /users": (scene) => ({ query: { q: scene.username.slice(0, -1) } }),
  "post /users/lookup": (scene) => ({ body: { userIds: [scene.userId] } }),
  "get /users/{userId}/groups": PLAIN,
  "patch /me/relations/{userId}": () => ({ body: { isContact: true } }),
  "get /me/view-as": ({ userId }) => ({ query: { userId } }),
  "get /me/export": PLAIN,
  "post /me/deletion": MALFORMED,
  "get /sync": PLAIN,
  "post /sync/chats": (scene) => ({
    body: { chats: scene.chatIds.map((chatId) => ({ chatId, rev: 0, membershipRev: 0 })) },
  }),
  "get /search/messages": () => ({ query: { q: "hidden" } }),
  "post /chats/private": ({ userId }) => ({ body: { userId } }),
  "put /me/device-key": () => ({ body: { publicKey: Buffer.alloc(32, 1).toString("base64") } }),
  "post /chats/secret": ({ userId }) => ({ body: { userId } }),
  "patch /chats/{chatId}/membership": () => ({ body: { pinned: true } }),
  "delete /me/chat-alerts": PLAIN,
  "get /chats/{chatId}/messages": PLAIN,
  "get /chats/{chatId}/messages/{seq}": PLAIN,
  "get /chats/{chatId}/messages/{seq}/origin": PLAIN,
  "get /chats/{chatId}/messages/{seq}/reactions": PLAIN,
  "get /chats/{chatId}/messages/{seq}/file": PLAIN,
  "get /chats/{chatId}/messages/{seq}/thumbnail": PLAIN,
  "get /chats/{chatId}/avatar/{key}": PLAIN,
  "get /chats/{chatId}/commands": PLAIN,
  "post /chats": (scene) => ({ body: { type: "channel", title: "News", userIds: [scene.userId] } }),
  "post /chats/{chatId}/members": (scene) => inSpare({ userIds: [scene.userId] })(scene),
  "get /chats/{chatId}/members": (scene) => ({ params: { chatId: scene.chatIds[1] } }),
  "patch /chats/{chatId}": inSpare({ title: "Renamed" }),
  "put /chats/{chatId}/avatar": inSpare(),
  "delete /chats/{chatId}/avatar": inSpare(),
  "patch /chats/{chatId}/members/{userId}": inSpare({ isAdmin: true }),
  "delete /chats/{chatId}/members/{userId}": inSpare(),
  "delete /chats/{chatId}/removals/{userId}": inSpare(),
  "get /invites/{code}": inSpare(),
  "post /invites/{code}": inSpare(),
  "get /chats/{chatId}/invite": inSpare(),
  "post /chats/{chatId}/invite": inSpare(),
  "delete /chats/{chatId}": inSpare(),
  "delete /chats/{chatId}/membership": inSpare(),
  "post /attachments": MALFORMED,
  "head /attachments/{id}": (scene) => ({ params: { id: scene.attachmentId }, malformed: true }),
  "patch /attachments/{id}": (scene) => ({ params: { id: scene.attachmentId }, malformed: true }),
  "delete /attachments/{id}": (scene) => ({ params: { id: scene.attachmentId }, malformed: true }),
  "put /attachments/{id}/thumbnail": (scene) => ({ params: { id: scene.attachmentId } }),
  "get /bots": PLAIN,
  "post /bots": () => ({ body: { displayName: "Copy", username: "taken_bot" } }),
  "post /bot{token}/{method}": (scene) => ({ params: { ...scene.bot, method: "getUpdates" }, body: {} }),
  "patch /bots/{botId}": (scene) => ({ params: scene.bot, body: { commands: [] } }),
  "post /bots/{botId}/token": (scene) => ({ params: scene.bot }),
  "delete /bots/{botId}": (scene) => ({ params: scene.bot }),
  "get /premium/products": PLAIN,
  "get /me/subscription": PLAIN,
  "post /me/subscription": () => ({ body: { productId: "none" }, malformed: true }),
  "post /me/subscription/restore": PLAIN,
  "delete /me/subscription": PLAIN,
  "get /me/protection": PLAIN,
  "post /me/password": MALFORMED,
  "post /me/two-step": MALFORMED,
  "post /me/two-step/confirm": MALFORMED,
  "post /me/two-step/disable": MALFORMED,
  "post /auth/session": MALFORMED,
  "get /sessions": PLAIN,
  "delete /sessions/{id}": () => ({ params: { id: NO_ID } }),
  "delete /sessions": PLAIN,
  "post /auth/logout": PLAIN,
};

const ref = (scene: Scene) => ({ chatId: scene.chatIds[0], seq: 1 });

/** The same for each request that a socket takes. The type checker insists on every one. */
export const REQUESTS: { [Name in RequestName]: (scene: Scene) => RequestInput<Name> } = {
  "message:send": (scene) => ({ ...ref(scene), clientId: crypto.randomUUID(), text: "Are you there?" }),
  "message:forward": (scene) => ({ source: ref(scene), targets: [{ ...scene.spare, clientId: crypto.randomUUID() }] }),
  "message:edit": (scene) => ({ ...ref(scene), text: "Edited" }),
  "message:delivered": ref,
  "message:read": ref,
  "reaction:set": (scene) => ({ ...ref(scene), emojis: ["👍"] }),
  "message:delete": (scene) => ({ ...ref(scene), seq: 2, scope: "me" }),
  typing: ref,
  presence: () => ({ active: true }),
  "presence:watch": (scene) => ({ userIds: [scene.userId] }),
  "device:active": () => ({ active: true }),
  "alert:test": () => ({}),
};

/** Every event is recorded and searched. This says which of them the scene must provoke, for that to mean anything. */
export const EVENTS: Record<ServerEventName, "provoked" | "tells nothing of another person"> = {
  "message:new": "provoked",
  "message:edit": "provoked",
  "message:delete": "provoked",
  "reaction:set": "provoked",
  "message:delivered": "provoked",
  "message:read": "provoked",
  "chat:update": "provoked",
  "account:update": "provoked",
  typing: "provoked",
  presence: "provoked",
  ready: "tells nothing of another person",
  "message:ack": "tells nothing of another person",
  "chat:read": "tells nothing of another person",
  "chat:stale": "tells nothing of another person",
  "sync:check": "tells nothing of another person",
  "device:active": "tells nothing of another person",
  "alert:test": "tells nothing of another person",
  "session:ended": "tells nothing of another person",
  "request:refused": "tells nothing of another person",
};

export interface Heard {
  from: string;
  status?: number;
  text: string;
}

/** Makes every request and calls every route as `viewer`, and returns all that they were told, events included. */
export async function sweep(viewer: TestUser, socket: TestSocket, scene: Scene): Promise<Heard[]> {
  const heard: Heard[] = [];
  for (const [name, payload] of Object.entries(REQUESTS)) {
    heard.push({ from: name, text: JSON.stringify(await socket.socket.emitWithAck(name, payload(scene))) });
  }
  for (const [from, describe] of Object.entries(ROUTES)) {
    const [method, template] = from.split(" ") as [string, string];
    const { params, query, body, malformed } = describe(scene);
    for (const chatId of template.includes("{chatId}") && !params ? scene.chatIds : [undefined]) {
      const values: Record<string, unknown> = { ...scene, chatId, seq: 1, ...params };
      const path = template.replace(/{(\w+)}/g, (_, name) => String(values[name]));
      const response = await viewer.fetch(`${path}?${new URLSearchParams(query)}`, {
        method: method.toUpperCase(),
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
        redirect: "manual",
      });
      const { status } = response;
      const text = await response.text();
      if (status >= 500 || (!malformed && [400, 401].includes(status))) throw new Error(`${from}: ${status} ${text}`);
      heard.push({ from, status, text }, { from: `${from} (headers)`, text: JSON.stringify(response.headers) });
    }
  }
  return [
    ...heard,
    ...socket.events.map(({ name, payload }) => ({ from: `event ${name}`, text: JSON.stringify(payload) })),
  ];
}
