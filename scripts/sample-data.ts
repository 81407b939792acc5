import * as contract from "@messenger/contract";
import { createPasswordAccount } from "../apps/server/src/accounts/passwords";
import { issueSession } from "../apps/server/src/accounts/sessions";
import type { RunningServer } from "../apps/server/src/server";
import { TestUser } from "../tests/support/user";

export const SAMPLE_ACCOUNTS = ["sample_ana", "sample_ben", "sample_cleo"] as const;

async function samplePerson({ context, url }: RunningServer, username: string, name: string, password: string) {
  const { userId } = await createPasswordAccount(context, username, password);
  const session = await issueSession(context.db, userId, { name: "Sample data", platform: "web" }, context.now());
  const user = new TestUser(url, username, session);
  await user.api(contract.updateMe, { body: { username, displayName: `${name} (sample)`, bio: "A sample account." } });
  const socket = await user.connect();
  const say = (chatId: string, text: string, replyToSeq?: number) =>
    socket.request("message:send", { chatId, clientId: crypto.randomUUID(), text, replyToSeq });
  return Object.assign(user, { socket, say });
}

/** Fills an empty server, through its public API, with three people, their chats, a group, a channel and a bot. */
export async function addSampleData(server: RunningServer, password: string) {
  const ana = await samplePerson(server, SAMPLE_ACCOUNTS[0], "Ana", password);
  const ben = await samplePerson(server, SAMPLE_ACCOUNTS[1], "Ben", password);
  const cleo = await samplePerson(server, SAMPLE_ACCOUNTS[2], "Cleo", password);
  for (const [owner, contact] of [
    [ana, ben],
    [ana, cleo],
    [ben, ana],
    [cleo, ana],
  ] as const) {
    await owner.api(contract.updateRelation, { params: { userId: contact.id }, body: { isContact: true } });
  }

  const { bot, token } = await ana.api(contract.createBot, {
    body: { displayName: "Echo (sample)", username: "sample_echo_bot" },
  });
  const withBot = await ana.api(contract.openChat, { body: { userId: bot.id } });
  await ana.say(withBot.chatId, "/start");

  const channel = await cleo.api(contract.createGroup, {
    body: {
      type: "channel",
      title: "Trail news (sample)",
      description: "A sample channel.",
      userIds: [ana.id, ben.id],
    },
  });
  const post = await cleo.say(
    channel.chatId,
    "The ridge path is open again. The lower bridge stays closed until spring.",
  );
  for (const { socket } of [ana, ben]) await socket.request("reaction:set", { ...post, emojis: ["🎉"] });

  const direct = await ben.api(contract.openChat, { body: { userId: ana.id } });
  await ben.say(direct.chatId, "Did the invoice for the hut arrive?");
  await ben.socket.request("message:read", await ana.say(direct.chatId, "This morning. I'll pay it tonight."));
  await ben.say(direct.chatId, "Thanks! I'll send you my share.");

  const { chatId } = await ana.api(contract.createGroup, {
    body: { type: "group", title: "Weekend hike (sample)", description: "A sample group.", userIds: [ben.id, cleo.id] },
  });
  const plan = await ana.say(chatId, "Saturday, 8:15 at the station. Bring lunch and a warm layer.");
  await ana.api(contract.updateGroup, { params: { chatId }, body: { pinnedSeq: plan.seq } });
  for (const { socket } of [ben, cleo]) await socket.request("reaction:set", { ...plan, emojis: ["👍"] });
  const question = await ben.say(chatId, "Ridge or lake?");
  await cleo.say(chatId, "Ridge. The forecast is clear until four.", question.seq);
  await cleo.say(chatId, `@${ana.username} can you bring the map?`);

  for (const { socket } of [ana, ben, cleo]) socket.close();
  return { people: [ana, ben, cleo] as const, botToken: token };
}
