const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const GIB = 1024 ** 3;

export const LIMITS = {
  messageLength: 4096,
  displayNameLength: 64,
  bioLength: 140,
  titleLength: 128,
  descriptionLength: 255,
  messagePage: 50,
  memberPage: 100,
  membersAddedAtOnce: 200,
  groupMembers: 200_000,
  /** Above this many members, reactions and member counts are gathered, and typing and join notes are not sent. */
  smallChatMembers: 100,
  distinctReactions: 50,
  forwardTargets: 10,
  mentionsPerMessage: 50,
  /** Unread and mention counts stop here. */
  unreadCap: 100,
  chatsPerCatchUp: 100,
  /** A device further behind than this drops its cache of the chat. */
  changesPerCatchUp: 200,
  profilesPerLookup: 200,
  messagesPerMinute: 30,
  editWindowMs: 48 * HOUR_MS,
  ackTimeoutMs: 30_000,
  voiceDurationMs: 15 * MINUTE_MS,
} as const;

export const PLAN_LIMITS = {
  free: { pinnedChats: 5, reactionsPerMessage: 1, fileBytes: 2 * GIB },
  premium: { pinnedChats: 10, reactionsPerMessage: 3, fileBytes: 4 * GIB },
} as const;
