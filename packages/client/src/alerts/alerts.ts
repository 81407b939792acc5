import { looksBlank, type ChatId } from "@messenger/contract";
import type { Account, ReadableStore } from "../interface";
import { DeviceState, type AlertPreferences, type AlertsState } from "./device-state";
import type { AlertResponse, PushGateway } from "./gateway";
import { Reconciler } from "./reconciler";
import { Records } from "./stored";
import { Surfaces } from "./surfaces";

const MUTE_ACTION_MS = 60 * 60_000;

interface AlertsOptions {
  gateway: PushGateway;
  /** Whether the system may freeze the app once it is not in front, so that no timer of ours can run. */
  mayBeSuspended: () => boolean;
  onError: (error: unknown) => void;
}

/** One account's alerts on this device. They run with or without a screen, until sign-out or `stop`. */
export interface Alerts {
  readonly store: ReadableStore<AlertsState>;
  setPreferences(change: Partial<AlertPreferences>): Promise<void>;
  /** Shows the system's prompt. In a browser, call it within a tap. */
  requestPermission(): Promise<void>;
  dismissBanner(): void;
  /** Goes where the banner leads. */
  openBanner(): void;
  /** The app has gone where `opening` leads. */
  markOpened(): void;
  /** Quiet hours move with a device that has changed zone, and not with one that merely disagrees. */
  followTimeZone(timeZone: string): Promise<void>;
  /** Asks the server to send this device a test alert, and resolves with the round trip's time once it shows. */
  sendTest(): Promise<number>;
  /** Catches up without the socket and alerts for what is unread: the work of a background task. */
  catchUp(): Promise<void>;
  /** Resolves once all that is known has been decided, shown and saved. */
  settled(): Promise<void>;
  /** Leaves the tray as it is, for the next start to take over. */
  stop(): Promise<void>;
  /** Stops, empties the tray and zeroes the badge. Signing out does this by itself. */
  release(): Promise<void>;
}

export function startAlerts(account: Account, { gateway, mayBeSuspended, onError }: AlertsOptions): Alerts {
  const { clock } = account.platform;
  const records = new Records(account.storage, onError);
  const device = new DeviceState(records, clock);
  const surfaces = new Surfaces(gateway, device.store, clock, onError);
  const subscriptions = [account.onSignOut(release)];

  /** A frozen app cannot blank its alerts when the auto-lock time runs out, so it starts from blank ones. */
  function isSealed(): boolean {
    const { locked, inFront } = account.store.getState().attention;
    return locked || (!inFront && account.lock.state.getState().enabled && mayBeSuspended());
  }

  async function checkPermission(): Promise<void> {
    device.store.setState({ permission: await gateway.permission() });
  }

  async function start(): Promise<Reconciler> {
    await Promise.all([device.load(), gateway.register(account.deviceId).then(checkPermission).catch(onError)]);
    const reconciler = new Reconciler({ account, records, device, surfaces, isSealed, onError });
    subscriptions.push(
      gateway.onReceive((response) => respond(response).catch(onError)),
      account.store.subscribe(({ attention }, before) => {
        if (attention.inFront !== before.attention.inFront) checkPermission().catch(onError);
      }),
    );
    return reconciler;
  }
  const started = start();

  async function respond(response: AlertResponse): Promise<void> {
    const { target } = response;
    if (response.action === "open") return device.store.setState({ opening: target });
    if (target.screen !== "chat" || isSealed()) return;
    await act(response, target.chatId, target.upToSeq);
    await gateway.withdraw(target.chatId);
  }

  async function act(response: AlertResponse, chatId: ChatId, upToSeq: number): Promise<void> {
    if (response.action === "mute") {
      return account.chats.updateMembership(chatId, {
        alerts: { mutedUntil: Math.round(account.now()) + MUTE_ACTION_MS },
      });
    }
    account.messages.markRead({ chatId, seq: upToSeq });
    if (response.action === "reply" && !looksBlank(response.text)) {
      await account.messages.send(chatId, { text: response.text });
    }
  }

  async function settled(): Promise<void> {
    await (await started).settled();
    device.saveLog();
    await records.flush();
  }

  async function stop(): Promise<void> {
    await (await started).stop();
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    surfaces.dismissBanner();
    device.saveLog();
    await records.flush();
  }

  async function release(): Promise<void> {
    await stop();
    await surfaces.look().catch(onError);
    for (const id of surfaces.trayIds()) surfaces.setTray(id, null);
    surfaces.setBadge(0);
    await surfaces.commit();
  }

  return {
    store: device.store,
    settled,
    stop,
    release,
    async setPreferences(change) {
      await started;
      device.amend({ preferences: { ...device.record.preferences, ...change } });
    },
    async requestPermission() {
      device.store.setState({ permission: await gateway.requestPermission() });
    },
    dismissBanner: () => surfaces.dismissBanner(),
    openBanner() {
      device.store.setState(({ banner }) => ({ opening: banner?.target ?? null }));
      surfaces.dismissBanner();
    },
    markOpened: () => device.store.setState({ opening: null }),
    async followTimeZone(timeZone) {
      await started;
      const before = device.record.timeZone;
      if (timeZone === before) return;
      const { quietHours } = account.store.getState().me.settings.notifications;
      if (quietHours.timeZone === before) {
        await account.people.updateSettings({ notifications: { quietHours: { ...quietHours, timeZone } } });
      }
      device.amend({ timeZone });
    },
    async sendTest() {
      const sentAt = clock.now();
      // The server emits the alert ahead of its answer, on the same connection.
      await account.request("alert:test", {});
      await (await started).settled();
      return clock.now() - sentAt;
    },
    async catchUp() {
      await account.sync();
      await (await started).takeSync();
      await settled();
    },
  };
}
