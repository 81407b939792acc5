import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Clock } from "../platform";
import { loggedDecisionSchema, withDecision, type LoggedDecision } from "./decision-log";
import type { Alert, AlertPermission, AlertTarget } from "./gateway";
import type { Records } from "./stored";

const DEVICE_KEY = "alerts.device";
const LOG_KEY = "alerts.log";
const LOG_SAVE_DELAY_MS = 2000;

const preferencesSchema = z.object({
  enabled: z.boolean(),
  sound: z.boolean(),
  /** Keep the connection while the app is not in front, where the system allows it. */
  stayConnected: z.boolean(),
  /** The user has answered the offer to turn notifications on. */
  offered: z.boolean(),
});
/** The settings that belong to this device alone. */
export type AlertPreferences = z.infer<typeof preferencesSchema>;

const deviceSchema = z.object({
  version: z.literal(1),
  preferences: preferencesSchema,
  /** False until the first catch-up, all of which is history and not news. */
  pastFirstSync: z.boolean(),
  announcedSessions: z.array(z.string()),
  /** Where this device last was, so that a journey can be told from two devices that disagree. */
  timeZone: z.string().nullable(),
});
type DeviceRecord = z.infer<typeof deviceSchema>;

const logSchema = z.object({ version: z.literal(1), lines: z.array(loggedDecisionSchema) });

export interface AlertsState {
  preferences: AlertPreferences;
  /** Null until the system has answered. */
  permission: AlertPermission | null;
  badge: number;
  banner: Alert | null;
  /** Where the last tap on an alert leads, until the app has gone there. */
  opening: AlertTarget | null;
  decisions: readonly LoggedDecision[];
}

/** What this device knows of its own alerts: the part that screens draw, and the part that is saved. */
export class DeviceState {
  record: DeviceRecord = {
    version: 1,
    preferences: { enabled: true, sound: true, stayConnected: false, offered: false },
    pastFirstSync: false,
    announcedSessions: [],
    timeZone: null,
  };
  readonly store = createStore<AlertsState>(() => ({
    preferences: this.record.preferences,
    permission: null,
    badge: 0,
    banner: null,
    opening: null,
    decisions: [],
  }));
  private cancelLogSave: (() => void) | null = null;

  constructor(
    private readonly records: Records,
    private readonly clock: Clock,
  ) {}

  async load(): Promise<void> {
    const [record, log] = await Promise.all([
      this.records.read(DEVICE_KEY, deviceSchema),
      this.records.read(LOG_KEY, logSchema),
    ]);
    this.record = record ?? this.record;
    this.store.setState({ preferences: this.record.preferences, decisions: log?.lines ?? [] });
  }

  amend(change: Partial<DeviceRecord>): void {
    this.record = { ...this.record, ...change };
    this.records.write(DEVICE_KEY, this.record);
    this.store.setState({ preferences: this.record.preferences });
  }

  log(decisions: readonly LoggedDecision[]): void {
    if (decisions.length === 0) return;
    this.store.setState((state) => ({ decisions: decisions.reduce(withDecision, state.decisions) }));
    this.cancelLogSave ??= this.clock.after(LOG_SAVE_DELAY_MS, () => this.saveLog());
  }

  saveLog(): void {
    if (!this.cancelLogSave) return;
    this.cancelLogSave();
    this.cancelLogSave = null;
    this.records.write(LOG_KEY, { version: 1, lines: this.store.getState().decisions });
  }
}
