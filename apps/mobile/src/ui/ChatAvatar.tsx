import type { Chat } from "@messenger/client";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useProfile } from "../account/context";
import { Avatar } from "./Avatar";

/** A group's or channel's picture, or the other person's with their presence. */
export function ChatAvatar({ chat, size }: { chat: Pick<Chat, "info" | "peerId">; size?: number }) {
  const peer = useProfile(chat.peerId);
  const { type, title, avatarUrl } = chat.info;
  return (
    <Avatar
      name={peer?.displayName ?? title ?? ""}
      path={peer?.avatarUrl ?? avatarUrl}
      online={peer?.online}
      icon={type === "channel" ? Megaphone : undefined}
      size={size}
    />
  );
}
