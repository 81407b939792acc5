import { z } from "zod";
import { chatParamsSchema, type ChatInfo, type Ticks } from "./chats";
import type { DONE } from "./endpoint";
import type { ErrorBody } from "./errors";
import { chatIdSchema, userIdSchema, type ChatId, type DeviceId, type UserId } from "./ids";
import { LIMITS } from "./limits";
import {
  deleteSchema,
  editSchema,
  forwardSchema,
  messageRefSchema,
  reactSchema,
  sendSchema,
  type Message,
  type MessageRef,
} from "./messages";
import type { Profile } from "./people";

export type Answer<T> = { ok: true; data: T } | { ok: false; error: ErrorBody };

/**
 * What a device may emit, after connecting over WebSocket with `auth: { token }`. Each takes a callback, which gets an
 * `Answer`. Without one, `message:send` is answered by `message:ack`, and the others are refused by `request:refused`.
 */
export const requestSchemas = {
  "message:send": sendSchema,
  "message:forward": forwardSchema,
  "message:edit": editSchema,
  "message:delete": deleteSchema,
  "message:delivered": messageRefSchema,
  "message:read": messageRefSchema,
  "reaction:set": reactSchema,
  typing: chatParamsSchema,
  /** Whether the app is in front. Only then does its user count as online. A new connection is not. */
  presence: z.object({ active: z.boolean() }),
  /** Replaces the people whose profile and presence this connection follows. */
  "presence:watch": z.object({ userIds: z.array(userIdSchema).max(LIMITS.profilesPerLookup) }),
  /** Tells my other devices that this one is in use, or no longer. */
  "device:active": z.object({ active: z.boolean(), openChatId: chatIdSchema.optional() }),
  "alert:test": z.object({}),
} as const;

export type RequestName = keyof typeof requestSchemas;
export type RequestInput<N extends RequestName> = z.input<(typeof requestSchemas)[N]>;
export type RequestPayload<N extends RequestName> = z.output<(typeof requestSchemas)[N]>;

interface Results {
  "message:send": Message;
  /** One answer a target, in order. */
  "message:forward": Answer<Message>[];
  "message:edit": Message;
  "reaction:set": Message;
  "presence:watch": Profile[];
}
export type RequestResult<N extends RequestName> = N extends keyof Results ? Results[N] : typeof DONE;

/** What the server emits. The four events that carry a `Message` each stand for one revision of its chat. */
export interface ServerEvents {
  /** The connection has joined its rooms, so whatever is read from now on misses nothing. */
  ready: Record<string, never>;
  /** The sending connection gets this, or its callback, in place of `message:new`. */
  "message:ack": { clientId: string } & Answer<Message>;
  "message:new": Message;
  "message:edit": Message;
  "message:delete": Message;
  "reaction:set": Message;
  /** To the author of the messages concerned. */
  "message:delivered": { chatId: ChatId; ticks: Ticks };
  "message:read": { chatId: ChatId; ticks: Ticks };
  /** To my other devices: I have read up to here. */
  "chat:read": MessageRef;
  "chat:update": ChatInfo;
  /** Catch this chat up: it was deleted, or changed in bulk. */
  "chat:stale": { chatId: ChatId };
  /** Something of my own changed. */
  "account:update": { rev: number };
  /** Events may have been lost. Compare all heads. */
  "sync:check": Record<string, never>;
  typing: { chatId: ChatId; userId: UserId };
  /** A watched person's profile or presence changed, as this viewer sees it. */
  presence: Profile;
  "device:active": { deviceId: DeviceId; active: boolean; openChatId?: ChatId };
  "alert:test": Record<string, never>;
  "session:ended": Record<string, never>;
  "request:refused": { event: string; error: ErrorBody };
}
export type ServerEventName = keyof ServerEvents;
