import type { MessageRef } from "./messages";

export const attachmentPath = ({ chatId, seq }: MessageRef, part: "file" | "thumbnail") =>
  `/chats/${chatId}/messages/${seq}/${part}`;
