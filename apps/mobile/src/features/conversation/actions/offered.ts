import {
  canDeleteForEveryone,
  canEdit,
  canForward,
  canPin,
  canReply,
  canSeeMembers,
  type Message,
  type Standing,
} from "@messenger/contract";

export interface ActionContext {
  standing: Standing;
  message: Message;
  pinnedSeq: number | null;
  /** False when I have blocked the other side, or their account is gone. */
  reachable: boolean;
  now: number;
}

const RULES = {
  reply: ({ standing, message, reachable }) => reachable && canReply(standing, message),
  forward: ({ standing, message }) => canForward(standing, message),
  copy: ({ message }) => Boolean(message.text),
  reactors: ({ standing, message }) =>
    Boolean(message.reactions?.length) && standing.type !== "secret" && canSeeMembers(standing),
  pin: ({ standing, message, pinnedSeq }) => canPin(standing, message) && pinnedSeq !== message.seq,
  unpin: ({ standing, message, pinnedSeq }) => canPin(standing, message) && pinnedSeq === message.seq,
  edit: ({ standing, message, reachable, now }) => reachable && canEdit(standing, message, now),
  deleteForMe: () => true,
  deleteForEveryone: ({ standing, message }) => canDeleteForEveryone(standing, message),
} satisfies Record<string, (context: ActionContext) => boolean>;

export type MessageAction = keyof typeof RULES;

/** What the server would allow me to do with a message, in the order that the sheet lists it. */
export const offeredActions = (context: ActionContext): MessageAction[] =>
  (Object.keys(RULES) as MessageAction[]).filter((action) => RULES[action](context));
