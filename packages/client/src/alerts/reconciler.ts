import { chatIdSchema, type ChatId } from "@messenger/contract";
import type { Account } from "../interface";
import type { AccountState } from "../state";
import { ChatAlerts } from "./chat-alerts";
import { isPresent } from "./decide";
import type { DeviceState } from "./device-state";
import type { Moment } from "./moment";
import { Notices } from "./notices";
import { watchOtherDevices, type OtherDevices } from "./other-devices";
import type { Records } from "./stored";
import type { Surfaces } from "./surfaces";

interface Parts {
  account: Account;
  records: Records;
  device: DeviceState;
  surfaces: Surfaces;
  isSealed: () => boolean;
  onError: (error: unknown) => void;
}

/**
 * Notes which chats a change concerns, and reconciles them in rounds that never overlap. An arriving message concerns
 * one chat. Only a change of settings or a catch-up concerns them all.
 */
export class Reconciler {
  private readonly chats: ChatAlerts;
  private readonly notices: Notices;
  private readonly otherDevices: OtherDevices;
  private readonly subscriptions: (() => void)[];
  private due = { chatIds: new Set<ChatId>(), everything: false, signIns: false, test: false };
  private isDue = false;
  private running: Promise<void> | null = null;
  private stopped = false;
  private shownBadge: number | null = null;
  /** Catch-ups made without the socket, whose results are being decided. */
  private syncs = 0;

  constructor(private readonly parts: Parts) {
    const { account, device, surfaces } = parts;
    const revisit = (chatIds: Iterable<ChatId>) => this.schedule(chatIds);
    this.notices = new Notices(surfaces, device);
    this.otherDevices = watchOtherDevices(account, (chatId) => revisit([chatId]));
    this.chats = new ChatAlerts({ ...parts, notices: this.notices, otherDevices: this.otherDevices, revisit });
    this.subscriptions = [
      account.onChatsChanged(revisit),
      account.store.subscribe((state, before) => this.follow(state, before)),
      device.store.subscribe((state, before) => {
        if (state.preferences !== before.preferences) this.schedule(this.chats.engaged, { signIns: true });
      }),
      account.on("alert:test", () => this.schedule([], { test: true })),
    ];
    this.beginCatchUp();
  }

  /** Decides what a catch-up made without the socket has brought. */
  async takeSync(): Promise<void> {
    this.syncs += 1;
    // With the socket up, its own catch-up has begun one, and a second would allow a second sound.
    if (this.parts.account.store.getState().caughtUp) this.schedule([], { everything: true });
    else this.beginCatchUp();
    await this.settled();
    this.syncs -= 1;
  }

  async settled(): Promise<void> {
    while (this.running || this.chats.details.pending().length > 0) {
      await Promise.all([this.running, ...this.chats.details.pending()]);
    }
  }

  async stop(): Promise<void> {
    this.stopped = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.otherDevices.stop();
    await this.running;
    this.chats.stop();
  }

  private follow(state: AccountState, before: AccountState): void {
    if (state.caughtUp && !before.caughtUp) this.beginCatchUp();
    if (state.me.settings !== before.me.settings || state.relations !== before.relations) {
      this.schedule([], { everything: true });
    }
    if (state.newerSessions !== before.newerSessions) this.schedule([], { signIns: true });
    if (state.attention !== before.attention || state.connection !== before.connection) {
      if (!isPresent(state.attention)) this.parts.surfaces.dismissBanner();
      this.schedule(this.chats.engaged, { signIns: true });
    }
  }

  private beginCatchUp(): void {
    this.chats.catchUp = { chatIds: new Set(Object.keys(this.parts.account.store.getState().chats)), sounded: false };
    this.schedule([], { everything: true });
  }

  private schedule(chatIds: Iterable<ChatId>, more?: Partial<Omit<Reconciler["due"], "chatIds">>): void {
    if (this.stopped) return;
    for (const chatId of chatIds) this.due.chatIds.add(chatId);
    Object.assign(this.due, more);
    this.isDue = true;
    this.running ??= this.run();
  }

  private async run(): Promise<void> {
    // Whatever else this turn changes joins the first round.
    await Promise.resolve();
    while (this.isDue && !this.stopped) await this.round().catch(this.parts.onError);
    this.running = null;
  }

  private async round(): Promise<void> {
    const { account, device, surfaces } = this.parts;
    const { chatIds, everything, signIns, test } = this.due;
    this.due = { chatIds: new Set(), everything: false, signIns: false, test: false };
    this.isDue = false;
    const wasInformed = this.isInformed();

    await surfaces.look().catch(this.parts.onError);
    if (everything) {
      // The tray may hold an alert for a chat that is gone.
      const inTray = surfaces.trayIds().flatMap((id) => chatIdSchema.safeParse(id).data ?? []);
      for (const chatId of inTray) chatIds.add(chatId);
      for (const { info } of Object.values(account.store.getState().chats)) chatIds.add(info.id);
    }
    const summaryIsShown = this.notices.summaryIsShown();
    if (!summaryIsShown) for (const chatId of this.notices.summarisedChats()) chatIds.add(chatId);
    await this.chats.load([...chatIds]);
    if (this.stopped) return;

    // From here to the commit nothing is awaited, so every decision sees one state.
    const moment = this.moment(wasInformed, summaryIsShown);
    const { situation } = moment;
    const isCatchUp = this.chats.catchUp.chatIds.size > 0;
    for (const chatId of chatIds) this.chats.reconcile(chatId, moment);
    if (everything && moment.informed && !device.record.pastFirstSync) device.amend({ pastFirstSync: true });
    this.notices.reconcileSummary(situation, situation.otherDeviceInUse || (isCatchUp && this.chats.catchUp.sounded));
    if (everything || signIns) this.notices.reconcileSignIns(moment);
    if (test) this.notices.announceTest(situation);
    if (this.chats.badge !== this.shownBadge) surfaces.setBadge((this.shownBadge = this.chats.badge));
    await surfaces.commit();
  }

  private isInformed(): boolean {
    return this.parts.account.store.getState().caughtUp || this.syncs > 0;
  }

  private moment(wasInformed: boolean, summaryIsShown: boolean): Moment {
    const { account, device, isSealed } = this.parts;
    const state = account.store.getState();
    const { preferences, permission } = device.store.getState();
    return {
      state,
      summaryIsShown,
      sealed: isSealed(),
      // A catch-up that ends during this round gets the next one, whole.
      informed: wasInformed && this.isInformed(),
      situation: {
        now: account.now(),
        settings: state.me.settings.notifications,
        relations: state.relations,
        attention: state.attention,
        enabled: preferences.enabled,
        sound: preferences.sound,
        permitted: permission === "granted",
        otherDeviceInUse: this.otherDevices.anyInUse(),
      },
    };
  }
}
