import { AUDIENCE_TOPICS, type Audience, type AudienceTopic, type Privacy } from "@messenger/contract";

const STRICT_BASES: Record<AudienceTopic, Audience["base"]> = {
  lastSeen: "nobody",
  avatar: "contacts",
  bio: "contacts",
  receipts: "contacts",
  typing: "contacts",
  groupInvites: "contacts",
  forwardLink: "nobody",
  search: "contacts",
};

const OPENNESS = { everyone: 2, contacts: 1, nobody: 0 };

export const STRICT_SUMMARY =
  "Only contacts can find you, see your photo and bio, or add you to groups. Nobody sees when you are online, and strangers wait in Requests.";

/** What the strict preset would change. It never loosens a setting, and keeps the "always" and "never" lists. */
export function strictChange(privacy: Privacy): Partial<Privacy> {
  const change: Partial<Privacy> = privacy.firstMessages === "everyone" ? { firstMessages: "requests" } : {};
  for (const topic of AUDIENCE_TOPICS) {
    const base = STRICT_BASES[topic];
    if (OPENNESS[privacy[topic].base] > OPENNESS[base]) change[topic] = { ...privacy[topic], base };
  }
  return change;
}
