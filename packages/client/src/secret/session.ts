import { Refusal, type ChatInfo, type DeviceId, type Message, type SecretEnd } from "@messenger/contract";
import type { z } from "zod";
import { revealFile } from "../files";
import { openJson, sealJson, type Random } from "./box";
import {
  ENVELOPE_VERSION,
  messageEnvelopeSchema,
  reactionEnvelopeSchema,
  type Address,
  type SecretContent,
} from "./envelope";
import type { Ledger } from "./ledger";
import type { Vault } from "./vault";

const UNVERIFIED_TEXT = "This message could not be verified, and may have been tampered with.";

const sameEnd = (a: SecretEnd, b: SecretEnd | undefined) =>
  a.userId === b?.userId && a.deviceId === b.deviceId && a.publicKey === b.publicKey;

/** One secret chat's encryption. Nothing that the server says of a message's content is believed. */
export class SecretSession {
  private readonly mine: number;
  private agreedKey: Uint8Array | null | undefined;
  private readonly revealed = new WeakMap<Message, Message>();

  constructor(
    private readonly ledger: Ledger,
    private readonly deviceId: DeviceId,
    private readonly vault: Vault,
    private readonly random: Random,
  ) {
    this.mine = this.ends.findIndex((end) => end.deviceId === deviceId && end.publicKey === vault.publicKey);
  }

  get ends(): SecretEnd[] {
    return this.ledger.record.ends;
  }

  /** False once the server names other keys or people than at first, or if this device has lost its own key. */
  isIntact({ secretEnds, pair }: ChatInfo): boolean {
    const unchanged = (end: SecretEnd, index: number) => sameEnd(end, secretEnds?.[index]) && pair.includes(end.userId);
    return this.mine >= 0 && this.ends.length === 2 && this.ends.every(unchanged);
  }

  sealMessage(messageId: string, content: SecretContent): string {
    return this.seal(messageId, 0, { content });
  }

  sealEdit(message: Message, text: string): string {
    const envelope = this.openMessage(message);
    if (!envelope) throw new Refusal("forbidden", "This message cannot be edited.");
    return this.seal(message.clientId, envelope.edit + 1, { content: { ...envelope.content, text } });
  }

  sealReactions({ clientId }: Message, emojis: string[]): string {
    return this.seal(clientId, this.ledger.lastEdit(clientId, this.mine) + 1, { emojis });
  }

  reveal(message: Message): Message {
    const revealed = this.revealed.get(message) ?? this.decrypt(message);
    this.revealed.set(message, revealed);
    return revealed;
  }

  private get key(): Uint8Array | null {
    const other = this.mine >= 0 ? this.ends[1 - this.mine] : undefined;
    this.agreedKey ??= other ? this.vault.agreeOn(other.publicKey) : null;
    return this.agreedKey;
  }

  private seal(messageId: string, edit: number, body: { content: SecretContent } | { emojis: string[] }): string {
    if (!this.key) throw new Refusal("chat_closed", "This secret chat is closed.");
    const { chatId } = this.ledger.record;
    const address: Address = { version: ENVELOPE_VERSION, chatId, senderDeviceId: this.deviceId, messageId, edit };
    return sealJson({ ...address, ...body }, this.key, this.random);
  }

  private open<T extends Address>(schema: z.ZodType<T>, ciphertext: string, sender: number, message: Message) {
    const envelope = this.key && schema.safeParse(openJson(ciphertext, this.key)).data;
    const isInPlace =
      envelope?.chatId === this.ledger.record.chatId &&
      envelope.senderDeviceId === this.ends[sender]?.deviceId &&
      envelope.messageId === message.clientId;
    return isInPlace ? envelope : null;
  }

  private openMessage(message: Message) {
    const { ciphertext = "", clientId, seq, senderId } = message;
    const sender = this.ends.findIndex(({ userId }) => userId === senderId);
    const envelope = this.open(messageEnvelopeSchema, ciphertext, sender, message);
    const isFresh =
      envelope && this.ledger.admitPlace(clientId, seq) && this.ledger.admitEdit(clientId, null, envelope.edit);
    return isFresh ? envelope : null;
  }

  private openReactions(message: Message): Pick<Message, "reactions" | "myReactions" | "lastReaction"> {
    const bySide = this.ends.map(({ userId }, side) => {
      const sealed = message.sealedReactions?.find((reaction) => reaction.userId === userId);
      const envelope = sealed && this.open(reactionEnvelopeSchema, sealed.ciphertext, side, message);
      return envelope && this.ledger.admitEdit(message.clientId, side, envelope.edit) ? envelope.emojis : [];
    });
    const all = bySide.flatMap((emojis) => [...new Set(emojis)]);
    if (all.length === 0) return {};
    const reactions = [...new Set(all)].map((emoji) => ({ emoji, count: all.filter((e) => e === emoji).length }));
    const { lastReaction } = message;
    const stands = bySide[this.ends.findIndex(({ userId }) => userId === lastReaction?.userId)]?.length;
    return { reactions, myReactions: bySide[this.mine], lastReaction: stands ? lastReaction : undefined };
  }

  private decrypt(message: Message): Message {
    const { id, chatId, seq, rev, senderId, clientId, createdAt, silent, deletedAt } = message;
    const frame = { id, chatId, seq, rev, senderId, clientId, createdAt, silent, kind: "text" } as const;
    if (deletedAt !== undefined) {
      this.ledger.noteDeleted(clientId);
      return { ...frame, text: null, deletedAt };
    }
    const envelope = this.openMessage(message);
    if (!envelope) return { ...frame, kind: "system", text: UNVERIFIED_TEXT };
    const { text, replyToSeq, file } = envelope.content;
    return {
      ...frame,
      text: text || null,
      replyToSeq,
      editedAt: envelope.edit > 0 ? (message.editedAt ?? createdAt) : undefined,
      ...(file && revealFile(message, file)),
      ...this.openReactions(message),
    };
  }
}
