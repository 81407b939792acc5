import {
  emojiSchema,
  LIMITS,
  looksBlank,
  membershipChangeSchema,
  messageTextSchema,
  notFound,
  PLAN_LIMITS,
  Refusal,
  fileTooLarge,
  type ChatId,
  type MembershipChange,
  type MessageRef,
} from "@messenger/contract";
import { base64urlnopad } from "@scure/base";
import type { ChatActions, MessageActions } from "../interface";
import type { Platform } from "../platform";
import { describeMessage } from "../selectors";
import { ignore } from "../timing";
import { validate } from "../validate";
import type { View } from "../view/view";
import type { Entry, Operation, SendOperation, Target } from "./entry";
import type { Outbox } from "./outbox";
import { keepFile } from "./waiting-files";

const ID_BYTES = 15;

interface ActionDependencies {
  outbox: Outbox;
  view: View;
  platform: Platform;
  now: () => number;
}

export interface OutboxActions {
  messages: MessageActions;
  updateMembership: ChatActions["updateMembership"];
}

const emptyMessage = () => new Refusal("invalid_input", "A message cannot be empty");

/** Checks what the user did, as far as the device can, and puts it in the outbox. */
export function createOutboxActions({ outbox, view, platform, now }: ActionDependencies): OutboxActions {
  const newId = () => base64urlnopad.encode(platform.randomBytes(ID_BYTES));
  const plan = () => PLAN_LIMITS[view.state.me.isPremium ? "premium" : "free"];
  const shown = ({ chatId, seq }: MessageRef) => view.state.chats[chatId]?.messages[seq];
  const target = ({ chatId, seq }: MessageRef): Target => ({ chatId, seq, id: shown({ chatId, seq })?.id });

  function isSecret(chatId: ChatId): boolean {
    const chat = view.state.chats[chatId];
    if (!chat) throw notFound("Chat");
    return chat.info.type === "secret";
  }

  function enqueue(chatId: ChatId, operation: Operation, prepare?: (entry: Entry) => Promise<Entry>): Promise<void> {
    const { epoch } = view.state;
    return outbox.add({ id: newId(), chatId, epoch, secret: isSecret(chatId), createdAt: now(), operation }, prepare);
  }

  const messages: MessageActions = {
    async send(chatId, { file, replyToSeq, silent, ...draft }) {
      const text = validate(messageTextSchema, draft.text);
      if (!file && looksBlank(text)) throw emptyMessage();
      if (file && file.sizeBytes > plan().fileBytes) throw fileTooLarge(plan().fileBytes);
      const replyTo = replyToSeq === undefined ? undefined : target({ chatId, seq: replyToSeq });
      const operation: SendOperation = { type: "send", text, file, replyTo, silent };
      if (!file) return enqueue(chatId, operation);
      await enqueue(chatId, operation, async (entry) => ({
        ...entry,
        operation: { ...operation, ...(await keepFile(platform, file, entry.secret)) },
      }));
    },

    retry(clientId) {
      if (outbox.get(clientId)?.failure) void outbox.update(clientId, { failure: undefined });
    },

    discard(clientId) {
      const entry = outbox.get(clientId);
      if (entry) outbox.discard(entry);
    },

    async forward(source, chatIds) {
      const chats = [...new Set(chatIds)];
      if (chats.length > LIMITS.forwardTargets) {
        throw new Refusal("invalid_input", `Choose up to ${LIMITS.forwardTargets} chats.`);
      }
      if ([source.chatId, ...chats].some(isSecret)) {
        throw new Refusal("forbidden", "Messages cannot be forwarded to or from a secret chat.");
      }
      const message = shown(source);
      const text = message ? describeMessage(message, view.state.profiles) : "";
      const operation: Operation = { type: "forward", target: target(source), text, batch: newId() };
      await Promise.all(chats.map((chatId) => enqueue(chatId, operation)));
    },

    async edit(message, typed) {
      const text = validate(messageTextSchema, typed);
      if (looksBlank(text) && !shown(message)?.attachment) throw emptyMessage();
      await enqueue(message.chatId, { type: "edit", target: target(message), text });
    },

    remove: async (message, scope) => enqueue(message.chatId, { type: "remove", target: target(message), scope }),

    async toggleReaction(message, typed) {
      const emoji = validate(emojiSchema, typed);
      const mine = shown(message)?.myReactions ?? [];
      const others = mine.filter((other) => other !== emoji);
      const emojis = others.length < mine.length ? others : [...mine, emoji].slice(-plan().reactionsPerMessage);
      await enqueue(message.chatId, { type: "react", target: target(message), emojis });
    },

    markRead({ chatId, seq: upTo }) {
      const chat = view.state.chats[chatId];
      const seq = Math.min(upTo, chat?.lastSeq ?? 0);
      if (!chat || seq <= chat.readSeq) return;
      const superseded = outbox.of(chatId).filter(({ operation }) => operation.type === "read");
      enqueue(chatId, { type: "read", seq }).then(() => superseded.forEach((entry) => outbox.discard(entry)), ignore);
    },
  };

  async function updateMembership(chatId: ChatId, typed: MembershipChange): Promise<void> {
    const change = validate(membershipChangeSchema, typed);
    const pinned = Object.values(view.state.chats).filter(({ membership }) => membership.pinnedAt !== null);
    const { pinnedChats } = plan();
    if (change.pinned && pinned.length >= pinnedChats && !pinned.some(({ info }) => info.id === chatId)) {
      throw new Refusal("pin_limit", `You can pin up to ${pinnedChats} chats.`);
    }
    await enqueue(chatId, { type: "membership", change });
  }

  return { messages, updateMembership };
}
