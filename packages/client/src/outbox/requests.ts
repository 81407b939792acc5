import { notFound, updateMembership, type Answer, type Message } from "@messenger/contract";
import type { Api } from "../interface";
import type { Replica } from "../replica/replica";
import type { SecretChats } from "../secret/secret-chats";
import type { Pages } from "../sync/pages";
import type { Link } from "../transport/link";
import type { Change, Entry, ForwardOperation, SendOperation, Target } from "./entry";
import type { Upload } from "./uploads";

interface RequestDependencies {
  link: Link;
  api: Api;
  replica: Replica;
  pages: Pages;
  secretChats: SecretChats;
}

/** Says each kind of entry to the server. Saying one twice does no harm. */
export class Requests {
  constructor(private readonly deps: RequestDependencies) {}

  /** These two wait for as long as the connection lasts, so that a late answer still counts. */
  async send(entry: Entry<SendOperation>, upload: Upload | undefined): Promise<Message> {
    const { chatId, id: clientId } = entry;
    const { text, replyTo, silent } = entry.operation;
    const replyToSeq = replyTo && (await this.stillMeans(entry, replyTo)) ? replyTo.seq : undefined;
    const content = entry.secret
      ? { ciphertext: this.deps.secretChats.sealMessage(chatId, clientId, { text, replyToSeq, file: upload?.sealed }) }
      : { text, replyToSeq };
    const attachmentId = upload?.attachmentId;
    return this.deps.link.emit("message:send", { chatId, clientId, attachmentId, silent, ...content });
  }

  async forward(first: Entry<ForwardOperation>, copies: readonly Entry[]): Promise<Answer<Message>[]> {
    const source = await this.locate(first, first.operation.target);
    const targets = copies.map(({ chatId, id }) => ({ chatId, clientId: id }));
    return this.deps.link.emit("message:forward", { source, targets });
  }

  /** Resolves true if the answer told the replica all, and false if the chat has to be caught up to show the change. */
  async change(entry: Entry, change: Change): Promise<boolean> {
    const { link, api, replica, secretChats } = this.deps;
    const { chatId, secret } = entry;
    const isCurrent = entry.epoch === replica.account.epoch;
    const take = (message: Message) => replica.apply(chatId, { type: "event", message });

    switch (change.type) {
      case "edit": {
        const ref = await this.locate(entry, change.target);
        const { text } = change;
        const content = secret ? { ciphertext: secretChats.sealEdit(await this.load(change.target), text) } : { text };
        take(await link.request("message:edit", { ...ref, ...content }));
        return true;
      }
      case "react": {
        const ref = await this.locate(entry, change.target);
        const { emojis } = change;
        const content = secret
          ? { emojis: [], ciphertext: secretChats.sealReactions(await this.load(change.target), emojis) }
          : { emojis };
        const message = await link.request("reaction:set", { ...ref, ...content });
        take(secret ? message : { myReactions: emojis, ...message });
        return true;
      }
      case "remove":
        await link.request("message:delete", { ...(await this.locate(entry, change.target)), scope: change.scope });
        return false;
      case "read":
        if (!isCurrent) return true;
        await link.request("message:read", { chatId, seq: change.seq });
        replica.apply(chatId, { type: "read", seq: change.seq });
        return true;
      case "membership": {
        const body = isCurrent ? change.change : { ...change.change, clearedSeq: undefined };
        await api(updateMembership, { params: { chatId }, body });
        return false;
      }
    }
  }

  private async load(target: Target): Promise<Message> {
    const message = await this.deps.pages.loadMessage(target);
    if (!message) throw notFound("Message");
    return message;
  }

  private async stillMeans(entry: Entry, target: Target): Promise<boolean> {
    if (entry.epoch === this.deps.replica.account.epoch) return true;
    const message = await this.deps.pages.loadMessage(target);
    return message !== null && message.id === target.id;
  }

  private async locate(entry: Entry, target: Target) {
    if (!(await this.stillMeans(entry, target))) throw notFound("Message");
    return { chatId: target.chatId, seq: target.seq };
  }
}
