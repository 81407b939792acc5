import type { ChatId } from "@messenger/contract";
import type { Clock } from "../platform";
import { lacksSomething } from "../replica/chat";
import type { Replica } from "../replica/replica";
import type { ChatUpdate } from "../replica/update";
import { Alarm, ignore } from "../timing";
import type { Link } from "../transport/link";
import type { Sync } from "./sync";

/** A lost last event shows no gap, and this is what finds it in the end. */
const COMPARE_EVERY_MS = 120_000;
/** Events that were committed together may pass each other, so a gap gets a moment to close by itself. */
const GAP_GRACE_MS = 150;

const MESSAGE_EVENTS = ["message:new", "message:edit", "message:delete", "reaction:set"] as const;

/** Keeps the replica current from the socket's events, and catches up whenever some may have been missed. */
export function followServer(link: Link, replica: Replica, sync: Sync, clock: Clock): void {
  const catchUp = (chatId: ChatId) => void sync.chat(chatId).catch(ignore);

  function compareAll(): void {
    sync.account("all").catch(ignore);
    periodic.reset(COMPARE_EVERY_MS * (0.75 + Math.random() / 4));
  }
  const periodic = new Alarm(clock, compareAll);

  link.changes.add(() => {
    sync.retrying = link.online;
    if (link.online) compareAll();
    else periodic.cancel();
  });
  link.on("sync:check", compareAll);
  link.on("chat:stale", ({ chatId }) => catchUp(chatId));
  link.on("account:update", () => void sync.account("changed").catch(ignore));

  function receive(chatId: ChatId, update: ChatUpdate): void {
    if (replica.chats.has(chatId)) replica.apply(chatId, update);
    else catchUp(chatId);
  }
  for (const name of MESSAGE_EVENTS) link.on(name, (message) => receive(message.chatId, { type: "event", message }));
  for (const name of ["message:delivered", "message:read"] as const) {
    link.on(name, ({ chatId, ticks }) => receive(chatId, { type: "ticks", ticks }));
  }
  link.on("chat:read", ({ chatId, seq }) => receive(chatId, { type: "read", seq }));
  link.on("chat:update", (info) => receive(info.id, { type: "info", info }));

  const suspects = new Set<ChatId>();
  const lacks = (chatId: ChatId) => {
    const chat = replica.chats.get(chatId);
    return chat !== undefined && lacksSomething(chat);
  };
  const closeGaps = new Alarm(clock, () => {
    for (const chatId of suspects) if (link.online && lacks(chatId)) catchUp(chatId);
    suspects.clear();
  });
  replica.chatChanges.add((chatId) => {
    if (!lacks(chatId)) return;
    suspects.add(chatId);
    closeGaps.set(GAP_GRACE_MS);
  });
}
