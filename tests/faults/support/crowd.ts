import { createGroup, openChat, Refusal, type ChatId, type Message } from "@messenger/contract";
import { expect } from "bun:test";
import { startDevice, type TestDevice } from "../../support/device";
import { expectToMatchServer, wholeHistory } from "../../support/device-truth";
import { eventually } from "../../support/eventually";
import { signUp } from "../../support/pair";
import type { TestUser } from "../../support/user";
import { dice } from "./run";

/** Less than a device waits before it compares itself with the server unprompted, so that cannot hide a lost event. */
export const SETTLE_MS = 60_000;
const MOST_PENDING = 8;

interface Member {
  user: TestUser;
  device: TestDevice;
}

/** Four people with real clients, in one group and two private chats, who keep a record of all that they say. */
export class Crowd {
  private readonly said: { chatId: ChatId; senderId: string; text: string }[] = [];
  private count = 0;
  private talking: Promise<unknown> | undefined;

  private constructor(
    readonly members: Member[],
    readonly groupId: ChatId,
  ) {}

  /** Devices are dealt to `urls` in turn, so each private chat spans two servers. Checks go through the first. */
  static async gather(...urls: string[]): Promise<Crowd> {
    const users = await Promise.all(["alice", "bruno", "carla", "dmitri"].map((name) => signUp(urls[0], name)));
    const userIds = users.slice(1).map(({ id }) => id);
    const { chatId } = await users[0].api(createGroup, { body: { type: "group", title: "Everyone", userIds } });
    for (const [index, user] of users.entries()) await user.api(openChat, { body: { userId: users[index ^ 1].id } });
    const members = users.map(async (user, index) => {
      const { id, deviceId, token } = user;
      return { user, device: await startDevice({ id, deviceId, token, url: urls[index % urls.length] }) };
    });
    return new Crowd(await Promise.all(members), chatId);
  }

  get devices(): TestDevice[] {
    return this.members.map(({ device }) => device);
  }

  /** Counts as said once the device has taken it. A device that refuses leaves the text with its user. */
  async say({ user, device }: Member, chatId = this.groupId, text = `message ${this.count++}`): Promise<void> {
    await device.account.messages.send(chatId, { text });
    this.said.push({ chatId, senderId: user.id, text });
  }

  startTalking(): void {
    const talk = async (member: Member, index: number) => {
      const { below, pick } = dice(`talk ${index}`);
      do {
        await Bun.sleep(below(80));
        if (pendingOn(member.device).length >= MOST_PENDING) continue;
        await this.say(member, pick(Object.keys(member.device.state.chats) as ChatId[])).catch((error: unknown) => {
          if (!(error instanceof Refusal) || member.device.storage.capacity === Infinity) throw error;
        });
      } while (this.talking);
    };
    this.talking = Promise.all(this.members.map(talk));
  }

  async stopTalking(): Promise<void> {
    const { talking } = this;
    this.talking = undefined;
    await talking;
  }

  /** Resolves once each of these devices has had another message acknowledged. */
  async progress(devices = this.devices): Promise<void> {
    const before = devices.map((device) => acknowledgedTo(device).length);
    await eventually(() => devices.every((device, index) => acknowledgedTo(device).length > before[index]), SETTLE_MS);
  }

  /** Resolves once every device has as much waiting as its user will write. */
  async backedUp(): Promise<void> {
    await eventually(() => this.devices.every((device) => pendingOn(device).length >= MOST_PENDING), SETTLE_MS);
  }

  /** With nobody acting any more: all that was said is stored once and in order, and every device shows it. */
  async expectNothingLost(): Promise<void> {
    await this.stopTalking();
    await eventually(() => expect(this.devices.flatMap(pendingOn)).toEqual([]), SETTLE_MS);

    for (const { user, device } of this.members) {
      await eventually(() => expectToMatchServer(device, user).catch(afterPause), SETTLE_MS);
      for (const chatId of Object.keys(device.state.chats) as ChatId[]) {
        const history = await wholeHistory(user, chatId);
        expect(history.map(({ seq }) => seq)).toEqual(history.map((_, index) => index + 1));

        const written = history.filter(({ senderId, note }) => senderId === user.id && !note);
        const said = this.said.filter((each) => each.chatId === chatId && each.senderId === user.id);
        expect(written.map(({ text }) => text)).toEqual(said.map(({ text }) => text));

        // What the device was ever told is still true: no number was given out twice.
        const told = toldTo(device).filter((message) => message.chatId === chatId);
        expect(told.map(({ seq }) => history[seq - 1]?.id)).toEqual(told.map(({ id }) => id));
      }
    }
    expect(this.said.length).toBeGreaterThan(0);
    console.log(`${this.said.length} messages, each stored once and in order`);
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.stopTalking();
    await Promise.all(this.devices.map((device) => device.close()));
  }
}

const afterPause = (error: unknown) => Bun.sleep(250).then(() => Promise.reject(error));

export const pendingOn = (device: TestDevice) => Object.values(device.state.chats).flatMap(({ pending }) => pending);

const acknowledgedTo = ({ link }: TestDevice): Message[] =>
  link.packets.flatMap(({ kind, name, payload }) =>
    kind === "ack" && name === "message:send" && payload.ok ? [payload.data] : [],
  );

const toldTo = (device: TestDevice): Message[] => [
  ...acknowledgedTo(device),
  ...device.link.packets.flatMap(({ name, payload }) => (name === "message:new" ? [payload as Message] : [])),
];
