import { type AttachmentId, openChat, Refusal, UPLOAD_PATH, type UploadResult } from "@messenger/contract";
import type { TestServer, TestUser } from "./server";

/** Uploads through the form. A refusal is thrown as a `Refusal`. */
export async function postFile(user: TestUser, file: File, fields: Record<string, string> = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries({ ...fields, file })) body.set(name, value);
  const response = await user.fetch(UPLOAD_PATH, { method: "POST", body });
  const answer = (await response.json()) as UploadResult & { error: Refusal };
  if (!response.ok) throw new Refusal(answer.error.code, answer.error.message);
  return answer;
}

/** Sends an upload in the private chat of two people, and returns the message. */
export async function sendAttachment(from: TestUser, to: TestUser, attachmentId: AttachmentId) {
  const { chatId } = await from.api(openChat, { body: { userId: to.id } });
  const socket = await from.connect();
  const message = await socket
    .request("message:send", { chatId, clientId: crypto.randomUUID(), attachmentId })
    .finally(() => socket.close());
  return { ...message, attachment: message.attachment! };
}

/** Every key in the server's file store. */
export const storedKeys = async (server: TestServer) => (await Array.fromAsync(server.context.files.keys())).sort();
