import type { ChatId, DeviceId } from "@messenger/contract";
import type { Account } from "../interface";
import type { AccountState } from "../state";
import { isPresent } from "./decide";

export interface OtherDevices {
  anyInUse(): boolean;
  hasOpen(chatId: ChatId): boolean;
  stop(): void;
}

const usageOf = ({ attention }: AccountState) =>
  isPresent(attention) ? { active: true, openChatId: attention.openChatId ?? undefined } : { active: false };

/**
 * Tells my other devices when this one is in use, and hears the same from them. The server only passes the word on:
 * a device that connects or goes idle says so, and whichever is in use answers.
 */
export function watchOtherDevices(account: Account, onChatOpened: (chatId: ChatId) => void): OtherDevices {
  const inUse = new Map<DeviceId, ChatId | undefined>();

  function tell(): void {
    const state = account.store.getState();
    // If this is lost, so was the connection, and the next one tells again.
    if (state.connection === "online") account.request("device:active", usageOf(state)).catch(() => {});
  }

  const stopHearing = account.on("device:active", ({ deviceId, active, openChatId }) => {
    if (active) inUse.set(deviceId, openChatId);
    else inUse.delete(deviceId);
    if (openChatId) onChatOpened(openChatId);
    if (!active && isPresent(account.store.getState().attention)) tell();
  });
  const stopTelling = account.store.subscribe((state, before) => {
    if (state.connection !== before.connection) {
      inUse.clear();
      tell();
    } else if (state.attention !== before.attention) {
      const [now, then] = [usageOf(state), usageOf(before)];
      if (now.active !== then.active || now.openChatId !== then.openChatId) tell();
    }
  });
  tell();

  return {
    anyInUse: () => inUse.size > 0,
    hasOpen: (chatId) => [...inUse.values()].includes(chatId),
    stop() {
      stopHearing();
      stopTelling();
    },
  };
}
