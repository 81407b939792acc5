import { LIMITS, type UserId } from "@messenger/contract";
import { decide, ruleOut, type ChatSituation, type Decision, type Outcome } from "./decide";
import { resolveEvent, type ChatEvent } from "./events";
import type { Entry, EventKind, EventRef, Place } from "./ledger";

const PLACES: Record<Exclude<Outcome, "drop">, Place> = {
  sound: "tray",
  silent: "tray",
  banner: "banner",
  wait: "waiting",
  hold: "held",
};

type PlacedEvent = ChatEvent & { place: Place };

export interface Review {
  /** What still waits or shows, oldest first. */
  standing: PlacedEvent[];
  /** The places that gained something. */
  gained: Set<Place>;
  sounds: boolean;
  decisions: (Decision & { kind: EventKind })[];
  /** When something that waits is due to be decided again. */
  wakeAt: number;
}

const isPending = (place: Place): boolean => place === "waiting" || place === "held";

export const toEntry = ({ kind, seq, rev, at, place }: PlacedEvent): Entry => ({ kind, seq, rev, at, place });

/**
 * Decides a chat's news, and checks again what was decided before. While the device is about to learn more,
 * `mayRelease` is false and what is unread stays where it is.
 */
export function reviewChat(
  { entries, news, myId, mayRelease }: { entries: Entry[]; news: EventRef[]; myId: UserId; mayRelease: boolean },
  given: Omit<ChatSituation, "waitingSince">,
): Review {
  const review: Review = { standing: [], gained: new Set(), sounds: false, decisions: [], wakeAt: Infinity };
  const resolve = (ref: EventRef) => resolveEvent(given.chat, ref, myId);
  const situation: ChatSituation = { ...given, waitingSince: given.now };
  const candidates = [
    ...entries.map((entry) => ({ event: resolve(entry), was: entry.place })),
    ...news.map((ref) => ({ event: resolve(ref), was: null })),
  ].filter(({ event, was }) => {
    // Settings saved before a crash can be stale, and what they withdrew would never come back.
    if (!mayRelease && event.status === "unread") return true;
    const ruledOut = ruleOut(event, situation);
    const wasShown = was !== null && !isPending(was);
    if (ruledOut && !wasShown) review.decisions.push({ ...ruledOut, kind: event.kind });
    return !ruledOut;
  });
  for (const { event, was } of candidates) {
    if (was === null || was === "waiting") situation.waitingSince = Math.min(situation.waitingSince, event.at);
  }

  for (const { event, was } of candidates) {
    if (was !== null && !(mayRelease && isPending(was))) {
      review.standing.push({ ...event, place: was });
      continue;
    }
    const decision = decide(event, situation);
    const { outcome, until = Infinity } = decision;
    const endsQuiet = was === "held" && outcome !== "hold";
    const place = endsQuiet ? "summary" : outcome === "drop" ? null : PLACES[outcome];
    if (place !== was && !endsQuiet) review.decisions.push({ ...decision, kind: event.kind });
    if (place === null) continue;
    review.standing.push({ ...event, place });
    if (place !== was) review.gained.add(place);
    if (endsQuiet) continue;
    review.sounds ||= outcome === "sound";
    review.wakeAt = Math.min(review.wakeAt, until);
  }
  review.standing = review.standing.slice(-LIMITS.unreadCap);
  return review;
}
