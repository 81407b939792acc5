import type { ChatId } from "@messenger/contract";
import { useId, useLayoutEffect } from "react";
import { useAccountState } from "../../account";
import { blockScreenCapture } from "../../platform/screen-capture";

/** Blocks screen capture while a secret chat is mounted, and so also for the screens that open on top of it. */
export function useCaptureGuard(chatId: ChatId): void {
  const isSecret = useAccountState((state) => state.chats[chatId]?.info.type === "secret");
  const key = useId();
  useLayoutEffect(() => (isSecret ? blockScreenCapture(key) : undefined), [isSecret, key]);
}
