import { AUDIENCE_TOPICS, type Audience, type AudienceTopic, type Privacy } from "@messenger/contract";

const STRICT_BASES: Record<AudienceTopic, Audience["base"]> = {
  lastSeen: "nobody",
  avatar: "contacts",
  bio: "contacts",
  receipts: "contacts",
  typing: "contacts",
  groupInvites: "contacts",
  forwardLink: "nobody",
  // Left as it is: two people who can be found only by their contacts could never add each other.
  search: "everyone",
};

const OPENNESS = { everyone: 2, contacts: 1, nobody: 0 };

export const STRICT_SUMMARY =
  "Only contacts see your photo, bio, receipts and typing, or add you to groups. Nobody sees when you are online, and strangers wait in Requests.";

/** What the strict preset would change. It never loosens a setting, and keeps the "always" and "never" lists. */
export function strictChange(privacy: Privacy): Partial<Privacy> {
  const change: Partial<Privacy> = privacy.firstMessages === "everyone" ? { firstMessages: "requests" } : {};
  for (const topic of AUDIENCE_TOPICS) {
    const base = STRICT_BASES[topic];
    if (OPENNESS[privacy[topic].base] > OPENNESS[base]) change[topic] = { ...privacy[topic], base };
  }
  return change;
}

export const isStrict = (privacy: Privacy): boolean => Object.keys(strictChange(privacy)).length === 0;
