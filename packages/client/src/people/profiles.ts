import { LIMITS, lookUpProfiles, type Me, type Message, type Profile, type UserId } from "@messenger/contract";
import { inBatches, reuse } from "../collections";
import type { Api } from "../interface";
import type { Clock, DeviceStorage } from "../platform";
import { readRecord, writeRecord } from "../storage/records";
import { Alarm, ignore } from "../timing";
import type { Link } from "../transport/link";
import type { View } from "../view/view";

const STORAGE_KEY = "profiles";
const STORED_PROFILES = 2000;
const SAVE_DELAY_MS = 2000;
/** Rows that scroll into view together are watched in one request. */
const WATCH_DELAY_MS = 50;

interface ProfileDependencies {
  api: Api;
  link: Link;
  view: View;
  storage: DeviceStorage;
  clock: Clock;
}

export const peopleIn = ({ senderId, note, lastReaction }: Message): UserId[] => [
  ...(senderId ? [senderId] : []),
  ...(lastReaction?.userId ? [lastReaction.userId] : []),
  ...(note && "userIds" in note ? note.userIds : []),
];

/** Presence is only known for as long as the server is reporting it. */
const withoutPresence = (profile: Profile): Profile => ({ ...profile, online: false });

/** Other people as I may see them: fetched once a run when needed, and kept live while they are on screen. */
export class Profiles {
  /** Each lookup made since the app started. */
  private readonly lookups = new Map<UserId, Promise<void>>();
  private nextLookup: { userIds: UserId[]; done: Promise<void> } | null = null;
  private readonly watchers = new Map<UserId, number>();
  /** Those whom the server is reporting on. */
  private live = new Set<UserId>();
  private unsaved = false;
  private readonly watchSoon: Alarm;
  private readonly saveSoon: Alarm;

  constructor(private readonly deps: ProfileDependencies) {
    const { link, clock } = deps;
    this.watchSoon = new Alarm(clock, () => void this.renewWatch());
    this.saveSoon = new Alarm(clock, () => void this.save());
    link.on("presence", (profile) => this.put([this.live.has(profile.id) ? profile : withoutPresence(profile)]));
    link.changes.add(() => !link.online && this.setLive(new Set()));
  }

  async restore(): Promise<void> {
    const stored = (await readRecord<Profile[]>(this.deps.storage, STORAGE_KEY)) ?? [];
    this.deps.view.set({ profiles: Object.fromEntries(stored.map((profile) => [profile.id, profile])) });
  }

  /** Never rejects. A profile that could not be fetched is asked for again when it is next needed. */
  async load(userIds: readonly UserId[]): Promise<void> {
    const lookups = new Set(userIds.map((userId) => this.lookups.get(userId) ?? this.queueLookup(userId)));
    await Promise.all(lookups);
  }

  watch(userIds: readonly UserId[]): () => void {
    const count = (step: number) => {
      for (const userId of userIds) {
        const watchers = (this.watchers.get(userId) ?? 0) + step;
        if (step > 0 || watchers === 0) this.watchers.delete(userId);
        if (watchers > 0) this.watchers.set(userId, watchers);
        if (watchers > 0 !== this.live.has(userId)) this.watchSoon.set(WATCH_DELAY_MS);
      }
    };
    count(1);
    void this.load(userIds.filter((userId) => !this.deps.view.state.profiles[userId]));
    return () => count(-1);
  }

  /** Also fetches the watched profiles afresh, which makes up for lost events. */
  async renewWatch(): Promise<void> {
    const { link } = this.deps;
    if (!link.online || (this.watchers.size === 0 && this.live.size === 0)) return;
    const userIds = [...this.watchers.keys()].slice(-LIMITS.profilesPerLookup);
    this.setLive(new Set(userIds));
    const profiles = await link.request("presence:watch", { userIds }).catch(() => []);
    this.put(profiles.filter(({ id }) => this.live.has(id)));
  }

  /** My own row follows my profile at once. */
  setMine({ id, username, displayName, avatarUrl, bio }: Me): void {
    const facts = { online: true, lastSeenAt: null, isBot: false, isDeleted: false };
    this.write([{ id, username, displayName, avatarUrl, bio, ...facts }]);
  }

  async save(): Promise<void> {
    if (!this.unsaved) return;
    this.unsaved = false;
    const { profiles, chats } = this.deps.view.state;
    const peers = Object.values(chats).flatMap(({ peerId }) => (peerId && profiles[peerId]) || []);
    const kept = [...new Set([...peers, ...Object.values(profiles).reverse()])].slice(0, STORED_PROFILES);
    await writeRecord(this.deps.storage, STORAGE_KEY, kept.reverse().map(withoutPresence)).catch(ignore);
  }

  private queueLookup(userId: UserId): Promise<void> {
    if (!this.nextLookup) {
      const userIds: UserId[] = [];
      this.nextLookup = { userIds, done: Promise.resolve().then(() => this.lookUp(userIds)) };
    }
    this.nextLookup.userIds.push(userId);
    this.lookups.set(userId, this.nextLookup.done);
    return this.nextLookup.done;
  }

  private async lookUp(wanted: UserId[]): Promise<void> {
    this.nextLookup = null;
    for (const userIds of inBatches(wanted, LIMITS.profilesPerLookup)) {
      try {
        const found = await this.deps.api(lookUpProfiles, { body: { userIds } });
        const { profiles } = this.deps.view.state;
        this.put(found.filter(({ id }) => !(this.live.has(id) && profiles[id])).map(withoutPresence));
      } catch {
        for (const userId of userIds) this.lookups.delete(userId);
      }
    }
  }

  private setLive(live: Set<UserId>): void {
    const { profiles } = this.deps.view.state;
    const dropped = [...this.live].flatMap((userId) => (live.has(userId) ? [] : (profiles[userId] ?? [])));
    this.live = live;
    this.put(dropped.map(withoutPresence));
  }

  private put(incoming: readonly Profile[]): void {
    const { me } = this.deps.view.state;
    this.write(incoming.filter(({ id }) => id !== me.id));
  }

  private write(incoming: readonly Profile[]): void {
    const { profiles } = this.deps.view.state;
    const changed = incoming.filter((profile) => reuse(profiles[profile.id], profile) !== profiles[profile.id]);
    if (changed.length === 0) return;
    this.deps.view.set({ profiles: { ...profiles, ...Object.fromEntries(changed.map((p) => [p.id, p])) } });
    this.unsaved = true;
    this.saveSoon.set(SAVE_DELAY_MS);
  }
}
