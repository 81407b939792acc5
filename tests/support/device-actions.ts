import * as contract from "@messenger/contract";
import type { TestDevice } from "./device";
import type { TestUser } from "./server";

/** What one step of a random run has to work with. */
export interface Stage {
  device: TestDevice;
  people: TestUser[];
  pick: <T>(options: readonly T[]) => T | undefined;
  /** Each text that was queued, with its chat. No two are the same. */
  said: Map<string, contract.ChatId>;
}

type Action = (stage: Stage) => unknown;

const someone = ({ device, people, pick }: Stage) => pick(people.filter(({ id }) => id !== device.account.userId))!;

const inChat =
  (act: (stage: Stage, chatId: contract.ChatId) => unknown, types?: contract.ChatType[]): Action =>
  (stage) => {
    const chats = Object.values(stage.device.state.chats).filter(({ info }) => types?.includes(info.type) ?? true);
    const chat = stage.pick(chats.sort((a, b) => a.info.createdAt - b.info.createdAt));
    return chat && act(stage, chat.info.id);
  };

const inGroup = (act: Parameters<typeof inChat>[0]) => inChat(act, ["group", "channel"]);

const onMessage = (act: (stage: Stage, message: contract.Message) => unknown, whose?: "mine") =>
  inChat((stage, chatId) => {
    const { device, pick } = stage;
    const messages = device.messages(chatId).filter(({ senderId }) => !whose || senderId === device.account.userId);
    const message = pick(messages.slice(-6));
    return message && act(stage, message);
  });

async function say(stage: Stage, chatId: contract.ChatId, replyToSeq?: number) {
  const text = `message ${stage.said.size} ${stage.pick(["", "", `@${someone(stage).username}`])}`.trim();
  stage.said.set(text, chatId);
  await stage.device.account.messages.send(chatId, { text, replyToSeq });
}

const either = (stage: Stage) => stage.pick([true, false])!;
const member = (stage: Stage, chatId: contract.ChatId) => ({ chatId, userId: someone(stage).id });

/** What people do, each with its weight. */
export const USER_ACTIONS: Record<string, [weight: number, Action]> = {
  send: [24, inChat((stage, chatId) => say(stage, chatId))],
  reply: [4, onMessage((stage, { chatId, seq }) => say(stage, chatId, seq))],
  read: [7, onMessage(({ device }, message) => device.account.messages.markRead(message))],
  edit: [
    5,
    onMessage(
      (stage, message) => stage.device.account.messages.edit(message, `edited @${someone(stage).username}`),
      "mine",
    ),
  ],
  deleteForAll: [4, onMessage(({ device }, message) => device.account.messages.remove(message, "everyone"), "mine")],
  deleteForMe: [3, onMessage(({ device }, message) => device.account.messages.remove(message, "me"))],
  react: [9, onMessage(({ device, pick }, ref) => device.account.messages.toggleReaction(ref, pick(["👍", "🎉"])!))],
  forward: [
    3,
    onMessage(({ device, pick }, message) => {
      const { chatOrder } = device.state;
      return device.account.messages.forward(
        message,
        [pick(chatOrder), pick(chatOrder)].flatMap((id) => id ?? []),
      );
    }),
  ],
  scroll: [
    4,
    inChat(({ device, pick }, chatId) => device.account.chats.loadPage(chatId, pick([undefined, { around: 3 }]))),
  ],
  openPrivate: [2, (stage) => stage.device.account.chats.openWith(someone(stage).id)],
  openSecret: [1, (stage) => stage.device.account.chats.openSecretWith(someone(stage).id)],
  pinChat: [2, inChat((stage, id) => stage.device.account.chats.updateMembership(id, { pinned: either(stage) }))],
  mute: [
    2,
    inChat(({ device, pick }, chatId) =>
      device.account.chats.updateMembership(chatId, { alerts: { level: pick(["muted", "mentions", null] as const) } }),
    ),
  ],
  accept: [1, inChat(({ device }, chatId) => device.account.chats.updateMembership(chatId, { accepted: true }))],
  clear: [
    1,
    onMessage(({ device }, { chatId, seq }) => device.account.chats.updateMembership(chatId, { clearedSeq: seq })),
  ],
  block: [
    3,
    (stage) =>
      stage.device.account.people.updateRelation(someone(stage).id, { isBlocked: stage.pick([true, false, false]) }),
  ],
  contact: [1, (stage) => stage.device.account.people.updateRelation(someone(stage).id, { isContact: either(stage) })],
  settings: [
    2,
    ({ device, pick }) =>
      device.account.people.updateSettings({
        theme: pick(["dark", "light"] as const),
        privacy: {
          firstMessages: pick(["everyone", "requests"] as const),
          receipts: { base: pick(["everyone", "nobody"] as const)!, always: [], never: [] },
        },
      }),
  ],
  rename: [
    1,
    inGroup(({ device, said }, chatId) =>
      device.account.api(contract.updateGroup, { params: { chatId }, body: { title: `Title ${said.size}` } }),
    ),
  ],
  pinMessage: [
    1,
    onMessage(({ device }, { chatId, seq }) =>
      device.account.api(contract.updateGroup, { params: { chatId }, body: { pinnedSeq: seq } }),
    ),
  ],
  add: [
    4,
    inGroup((stage, chatId) =>
      stage.device.account.api(contract.addMembers, { params: { chatId }, body: { userIds: [someone(stage).id] } }),
    ),
  ],
  promote: [
    2,
    inGroup((stage, chatId) =>
      stage.device.account.api(contract.setAdmin, { params: member(stage, chatId), body: { isAdmin: either(stage) } }),
    ),
  ],
  remove: [1, inGroup((stage, id) => stage.device.account.api(contract.removeMember, { params: member(stage, id) }))],
  leave: [1, inChat(({ device }, chatId) => device.account.api(contract.leaveChat, { params: { chatId } }))],
};

/** What goes wrong, each with its weight. */
export const FAULTS: Record<string, [weight: number, Action]> = {
  loseEvents: [
    4,
    ({ device }) => (device.link.judge = ({ kind, name }) => (kind === "event" && name !== "ready" ? "drop" : "pass")),
  ],
  delayEvent: [3, ({ device, pick }) => void device.link.next("event", pick(["message:new", "reaction:set"])!, "hold")],
  loseAck: [
    3,
    ({ device, pick }) =>
      void device.link.next(
        "ack",
        pick(["message:send", "reaction:set", "message:edit"])!,
        pick(["drop", "cut", "hold"] as const)!,
      ),
  ],
  delayAnswers: [
    2,
    ({ device }) =>
      (device.link.intercept = (_, forward) => forward().then((answer) => Bun.sleep(40).then(() => answer))),
  ],
  cut: [2, ({ device }) => device.link.cut()],
  heal: [
    14,
    ({ device }) => {
      device.link.heal();
      device.account.setNetwork(true);
    },
  ],
  wait: [3, ({ device, pick }) => device.clock.advance(pick([600, 600, 31_000])!)],
  killApp: [2, ({ device }) => device.restart()],
};
