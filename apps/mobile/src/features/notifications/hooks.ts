import { mutedUntil } from "@messenger/client";
import type { ChatId, NotificationSettings } from "@messenger/contract";
import { useEffect, useState } from "react";
import { useAccount, useAccountState } from "../../account";
import { showError } from "../../ui";

const TICK_MS = 15_000;

/** The account's settings, and a way to change them that shows a failure. The client rolls the change back. */
export function useNotificationSettings() {
  const { people } = useAccount();
  const settings = useAccountState((state) => state.me.settings.notifications);
  const change = (notifications: Partial<NotificationSettings>) =>
    void people.updateSettings({ notifications }).catch(showError);
  return [settings, change] as const;
}

/** The server's time, kept fresh enough for a pause or a mute to be seen to end. */
export function useNow(): number {
  const account = useAccount();
  const [now, setNow] = useState(() => account.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(account.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [account]);
  return now;
}

export function useOverriddenChatIds(): ChatId[] {
  const now = useNow();
  return useAccountState(({ chats }) =>
    Object.values(chats).flatMap((chat) => {
      const { level, preview, breaksQuietHours } = chat.membership.alerts;
      return level || preview || breaksQuietHours || mutedUntil(chat, now) ? [chat.info.id] : [];
    }),
  );
}
