import {
  getMe,
  lookUpProfiles,
  MY_AVATAR_PATH,
  openChat,
  requestDeletion,
  updateRelation,
  updateSettings,
  type Audience,
  type ChatId,
  type Privacy,
} from "@messenger/contract";
import { issueGrant } from "../../apps/server/src/accounts/grants";
import { digest } from "../../apps/server/src/accounts/secrets";
import { phonePhoto } from "./pictures";
import type { TestServer, TestSocket, TestUser } from "./server";

export const DAY_MS = 86_400_000;

export const audience = (base: Audience["base"], lists: Partial<Audience> = {}): Audience => ({
  base,
  always: [],
  never: [],
  ...lists,
});

export const setPrivacy = (user: TestUser, privacy: Partial<Privacy>) =>
  user.api(updateSettings, { body: { privacy } });

export const relate = (user: TestUser, other: TestUser, body: { isContact?: boolean; isBlocked?: boolean }) =>
  user.api(updateRelation, { params: { userId: other.id }, body });

export const profileOf = async (viewer: TestUser, subject: Pick<TestUser, "id">) =>
  (await viewer.api(lookUpProfiles, { body: { userIds: [subject.id] } }))[0];

export const chatBetween = async (user: TestUser, other: Pick<TestUser, "id">) =>
  (await user.api(openChat, { body: { userId: other.id } })).chatId;

export const say = (socket: TestSocket, chatId: ChatId, text: string) =>
  socket.request("message:send", { chatId, clientId: crypto.randomUUID(), text });

/** Returns the new photo's address. */
export async function setPhoto(user: TestUser): Promise<string> {
  const response = await user.fetch(MY_AVATAR_PATH, { method: "PUT", body: await phonePhoto(40, 30) });
  if (!response.ok) throw new Error(await response.text());
  return (await user.api(getMe)).avatarUrl!;
}

/** What the sign-in page would hand to this person's app. */
export async function proofFor(server: TestServer, user: TestUser, purpose: "session" | "confirmation") {
  const codeVerifier = "v".repeat(43);
  return { code: await issueGrant(server.context, user.id, purpose, digest(codeVerifier)), codeVerifier };
}

export const askForDeletion = async (server: TestServer, user: TestUser, provenBy = user) =>
  user.api(requestDeletion, { body: await proofFor(server, provenBy, "confirmation") });
