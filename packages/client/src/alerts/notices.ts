import type { ChatId } from "@messenger/contract";
import { signInAlert, SUMMARY_ID, summaryAlert, TEST_ALERT } from "./compose";
import { decideNotice, type Decision, type Situation } from "./decide";
import type { LoggedDecision } from "./decision-log";
import type { DeviceState } from "./device-state";
import type { Alert } from "./gateway";
import type { Moment } from "./moment";
import type { Surfaces } from "./surfaces";

const SIGN_IN_PREFIX = "sign-in.";

/** The alerts that belong to no one chat: the summary after quiet, a new sign-in and the test. */
export class Notices {
  private readonly summarised = new Map<ChatId, number>();
  private summaryChange: "none" | "revised" | "grew" = "revised";

  constructor(
    private readonly surfaces: Surfaces,
    private readonly device: DeviceState,
  ) {}

  summaryIsShown = (): boolean => this.surfaces.inTray(SUMMARY_ID) || this.surfaces.inBanner(SUMMARY_ID);
  summarisedChats = (): ChatId[] => [...this.summarised.keys()];

  setSummaryShare(chatId: ChatId, count: number, grew: boolean): void {
    if (!grew && count === (this.summarised.get(chatId) ?? 0)) return;
    if (count > 0) this.summarised.set(chatId, count);
    else this.summarised.delete(chatId);
    if (this.summaryChange !== "grew") this.summaryChange = grew ? "grew" : "revised";
  }

  /** `hushed` takes the sound away. */
  reconcileSummary(situation: Situation, hushed: boolean): void {
    const change = this.summaryChange;
    this.summaryChange = "none";
    if (change === "none") return;
    const alert = this.summarised.size > 0 ? summaryAlert(this.summarised) : null;
    if (!alert || change === "revised") return this.revise(SUMMARY_ID, alert);
    const decision = decideNotice("quietEnded", { ...situation, sound: situation.sound && !hushed });
    this.announce(alert, "summary", decision, situation.now);
  }

  reconcileSignIns({ state: { newerSessions }, situation, sealed, informed }: Moment): void {
    const { announcedSessions } = this.device.record;
    const preview = sealed ? "none" : situation.settings.preview;
    const alerts = newerSessions.map(({ id, deviceName }) => signInAlert(SIGN_IN_PREFIX + id, deviceName, preview));
    const fresh = alerts.filter(({ id }) => !announcedSessions.includes(id));
    for (const id of new Set([...announcedSessions, ...this.surfaces.trayIds()])) {
      if (!id.startsWith(SIGN_IN_PREFIX) || fresh.some((alert) => alert.id === id)) continue;
      const alert = alerts.find((known) => known.id === id);
      // After a crash the saved replica may not know of the session yet.
      if (!alert && !informed && !sealed) continue;
      const revised = alert ?? (informed ? null : signInAlert(id, "", "none"));
      this.revise(id, situation.enabled ? revised : null);
    }
    if (fresh.length === 0) return;
    this.device.amend({ announcedSessions: [...announcedSessions, ...fresh.map(({ id }) => id)] });
    fresh.forEach((alert, index) => {
      const decision = decideNotice("signIn", { ...situation, sound: situation.sound && index === 0 });
      this.announce(alert, "signIn", decision, situation.now);
      // A sign-in may be an intruder's and a banner is easily missed, so it is left in the tray as well.
      if (decision.outcome === "banner" && situation.permitted) this.surfaces.setTray(alert.id, alert, "silent");
    });
  }

  /** It goes to the tray even with the app in front, since the tray is what is being tested. */
  announceTest({ permitted, sound, now }: Situation): void {
    const outcome = !permitted ? "banner" : sound ? "sound" : "silent";
    this.announce(TEST_ALERT, "test", { outcome, reason: "test" }, now);
  }

  private revise(id: string, alert: Alert | null): void {
    this.surfaces.setTray(id, alert);
    this.surfaces.reviseBanner(id, alert);
  }

  private announce(alert: Alert, kind: LoggedDecision["kind"], decision: Decision, at: number): void {
    const { outcome } = decision;
    if (outcome === "banner") this.surfaces.raiseBanner(alert);
    else if (outcome === "sound" || outcome === "silent") this.surfaces.setTray(alert.id, alert, outcome);
    this.device.log([{ ...decision, kind, at, chatId: null, count: 1 }]);
  }
}
