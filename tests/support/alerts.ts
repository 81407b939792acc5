import {
  startAlerts,
  type Alert,
  type AlertPermission,
  type AlertResponse,
  type Alerts,
  type PushGateway,
} from "@messenger/client";
import { createGroup, openChat, type ChatId, type Send } from "@messenger/contract";
import { startDevice, type TestDevice } from "./device";
import { eventually } from "./eventually";
import type { TestUser } from "./user";

/** A phone's notification tray and icon badge. They outlast the app. */
class SystemTray implements PushGateway {
  readonly alerts = new Map<string, Alert>();
  /** Everything ever handed over, in order. */
  readonly posts: (Alert & { manner: string })[] = [];
  badge: number | null = null;
  permitted: AlertPermission = "granted";
  /** The tap that is about to launch the app. */
  launchedBy: AlertResponse | null = null;
  onPost = (_alert: Alert) => {};
  private handler: ((response: AlertResponse) => Promise<void>) | null = null;

  register = async () => {};
  permission = async () => this.permitted;
  requestPermission = this.permission;
  showing = async () => new Map(this.alerts);
  setBadge = async (count: number) => void (this.badge = count);
  withdraw = async (id: string) => void this.alerts.delete(id);

  async show(alert: Alert, manner: string) {
    this.alerts.set(alert.id, alert);
    this.posts.push({ ...alert, manner });
    this.onPost(alert);
  }

  onReceive(handler: (response: AlertResponse) => Promise<void>) {
    this.handler = handler;
    if (this.launchedBy) void handler(this.launchedBy);
    this.launchedBy = null;
    return () => (this.handler = null);
  }

  respond = (response: AlertResponse) => this.handler!(response);

  get sounds(): number {
    return this.posts.filter(({ manner }) => manner === "sound").length;
  }

  /** Each alert as "title | body". */
  get texts(): string[] {
    return [...this.alerts.values()].map(({ title, body }) => `${title} | ${body}`);
  }
}

const running = new Set<AlertedDevice>();

/** The real client and its alerts, with the app not in front. */
export class AlertedDevice {
  readonly tray = new SystemTray();
  readonly errors: unknown[] = [];
  alerts!: Alerts;
  suspends = false;

  constructor(readonly device: TestDevice) {
    running.add(this);
  }

  get account() {
    return this.device.account;
  }

  /** The newest decision, as "outcome reason". */
  get decided(): string {
    const [latest] = this.alerts.store.getState().decisions;
    return `${latest?.outcome} ${latest?.reason}`;
  }

  async startAlerts(): Promise<void> {
    const onError = (error: unknown) => void this.errors.push(error);
    this.alerts = startAlerts(this.account, { gateway: this.tray, mayBeSuspended: () => this.suspends, onError });
    await this.alerts.settled();
  }

  /** Resolves once this change has reached the device and been acted on. */
  async sees({ chatId, rev }: { chatId: ChatId; rev: number }): Promise<void> {
    await eventually(() => (this.device.chat(chatId)?.rev ?? 0) >= rev);
    await this.alerts.settled();
  }

  async restart(): Promise<void> {
    await this.alerts.stop();
    await this.device.restart("kill");
    await this.startAlerts();
    await this.device.caughtUp();
    await this.alerts.settled();
  }

  async goOnline(): Promise<void> {
    await this.device.goOnline();
    await this.alerts.settled();
  }
}

export async function startAlertedDevice(user: TestUser): Promise<AlertedDevice> {
  const phone = new AlertedDevice(await startDevice(user));
  await phone.startAlerts();
  return phone;
}

/** Lets time pass for the server and every device at once. */
export async function passTime(server: { advanceClock(ms: number): void }, ms: number): Promise<void> {
  server.advanceClock(ms);
  for (const { device } of running) device.clock.advance(ms);
  for (const { alerts } of running) await alerts.settled();
}

/** Also fails the test if any alert did. */
export async function closeAlertedDevices(): Promise<void> {
  const phones = [...running];
  running.clear();
  for (const { alerts, device } of phones) await alerts.stop().then(() => device.close());
  const errors = phones.flatMap((phone) => phone.errors);
  if (errors.length > 0) throw errors[0];
}

/** Someone who writes through a bare socket. */
export async function writerFor(user: TestUser) {
  const socket = await user.connect();
  return {
    id: user.id,
    api: user.api,
    socket,
    say: (chatId: ChatId, text: string, more: Partial<Send> = {}) =>
      socket.request("message:send", { chatId, text, clientId: crypto.randomUUID(), ...more }),
    chatWith: async ({ id }: Pick<TestUser, "id">) => (await user.api(openChat, { body: { userId: id } })).chatId,
    groupWith: async (title: string, ...members: Pick<TestUser, "id">[]) =>
      (await user.api(createGroup, { body: { type: "group", title, userIds: members.map(({ id }) => id) } })).chatId,
  };
}
