import type { AccountState } from "@messenger/client";
import { messenger } from "../../account";
import { confirm, formatCount } from "../../ui";

/** Asks first, naming what exists only on this device. */
export async function signOutAfterWarning(state: AccountState): Promise<void> {
  const chats = Object.values(state.chats);
  const unsent = chats.reduce((count, { pending }) => count + pending.length, 0);
  const secret = chats.filter(({ info }) => info.type === "secret").length;
  const losses = [unsent && formatCount(unsent, "unsent message"), secret && formatCount(secret, "secret chat")];
  const lost = losses.filter(Boolean).join(" and ");
  const message = lost
    ? `${lost} on this device will be lost for good. Your other chats come back when you sign in again.`
    : "Everything is removed from this device. Your chats come back when you sign in again.";
  if (await confirm({ title: "Sign out?", message, confirmLabel: "Sign out", destructive: true })) {
    await messenger.signOut();
  }
}
