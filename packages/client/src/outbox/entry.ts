import type { ChatId, ErrorBody, MembershipChange, MessageRef } from "@messenger/contract";
import type { UploadTicket } from "../files";
import type { Draft } from "../interface";
import type { WaitingFile } from "./waiting-files";

/** A message, with the id that tells it from another that took its number after the server was restored. */
export interface Target extends MessageRef {
  id: string | undefined;
}

export interface SendOperation extends Pick<Draft, "text" | "silent">, Partial<WaitingFile> {
  type: "send";
  replyTo?: Target;
  ticket?: UploadTicket;
}

export interface ForwardOperation {
  type: "forward";
  target: Target;
  /** What to show meanwhile. */
  text: string;
  /** Copies made together go in one request, which the rate limit counts once. */
  batch: string;
}

export type Change =
  | { type: "edit"; target: Target; text: string }
  | { type: "remove"; target: Target; scope: "me" | "everyone" }
  | { type: "react"; target: Target; emojis: string[] }
  | { type: "read"; seq: number }
  | { type: "membership"; change: MembershipChange };

export type Operation = SendOperation | ForwardOperation | Change;

/** Something that I did and the server has yet to confirm. */
export interface Entry<O extends Operation = Operation> {
  /** For a message, its `clientId`. */
  id: string;
  order: number;
  chatId: ChatId;
  /** The database that its sequence numbers refer to. */
  epoch: string | null;
  secret: boolean;
  createdAt: number;
  operation: O;
  /** A failed message waits for the user. A failed change is undone instead. */
  failure?: ErrorBody;
}

export type Post = Entry<SendOperation | ForwardOperation>;

export const isPost = (entry: Entry): entry is Post =>
  entry.operation.type === "send" || entry.operation.type === "forward";

export const isSend = (entry: Entry): entry is Entry<SendOperation> => entry.operation.type === "send";

export const isForward = (entry: Entry): entry is Entry<ForwardOperation> => entry.operation.type === "forward";

/** Entries that share a lane go one at a time, in order. A file waits in a lane of its own until it is uploaded. */
export function lanesOf({ chatId, operation }: Entry, needsUpload: boolean): string[] {
  switch (operation.type) {
    case "send":
      return [`${needsUpload ? "upload" : "post"} ${chatId}`];
    case "forward":
      return [`post ${chatId}`, `change ${operation.target.chatId}`];
    case "read":
      return [`read ${chatId}`];
    default:
      return [`change ${chatId}`];
  }
}
