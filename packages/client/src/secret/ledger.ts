import type { ChatId, SecretEnd } from "@messenger/contract";

/** What this device has seen of a secret chat. It holds no content, and outlasts the cache. */
export interface LedgerRecord {
  chatId: ChatId;
  /** The two devices and their keys, as first told. They never change. */
  ends: SecretEnd[];
  /** Each message's sequence number, by the start of its random id. */
  places: Record<string, number>;
  /** The highest edit number of each message and reaction that has been replaced. */
  edits: Record<string, number>;
}

const ID_PREFIX_LENGTH = 10;
const DELETED = Number.MAX_SAFE_INTEGER;

const shorten = (messageId: string) => `#${messageId.slice(0, ID_PREFIX_LENGTH)}`;
const editKey = (messageId: string, reactor: number | null) => `${shorten(messageId)}${reactor ?? ""}`;

/** Remembers enough to notice an old ciphertext that comes again. `reactor` is an index in `ends`, for a reaction. */
export class Ledger {
  constructor(
    readonly record: LedgerRecord,
    private readonly onChange: () => void,
  ) {}

  /** False if the message was seen in another place. */
  admitPlace(messageId: string, seq: number): boolean {
    const known = this.record.places[shorten(messageId)];
    if (known !== undefined) return known === seq;
    this.record.places[shorten(messageId)] = seq;
    this.onChange();
    return true;
  }

  /** False if a later version was seen. */
  admitEdit(messageId: string, reactor: number | null, edit: number): boolean {
    const known = this.lastEdit(messageId, reactor);
    if (edit > known) {
      this.record.edits[editKey(messageId, reactor)] = edit;
      this.onChange();
    }
    return edit >= known;
  }

  noteDeleted(messageId: string): void {
    this.admitEdit(messageId, null, DELETED);
  }

  lastEdit(messageId: string, reactor: number | null): number {
    return this.record.edits[editKey(messageId, reactor)] ?? 0;
  }
}
