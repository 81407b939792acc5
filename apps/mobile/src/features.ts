import { botsFeature } from "./features/bots/feature";
import { chatListFeature } from "./features/chat-list/feature";
import { conversationFeature } from "./features/conversation/feature";
import { groupsFeature } from "./features/groups/feature";
import { mediaFeature } from "./features/media/feature";
import { newChatFeature } from "./features/new-chat/feature";
import { notificationsFeature } from "./features/notifications/feature";
import { premiumFeature } from "./features/premium/feature";
import { searchFeature } from "./features/search/feature";
import { secretFeature } from "./features/secret/feature";
import { settingsFeature } from "./features/settings/feature";
import type { Feature } from "./navigation/feature";

export const FEATURES: Feature[] = [
  chatListFeature,
  newChatFeature,
  conversationFeature,
  groupsFeature,
  searchFeature,
  mediaFeature,
  secretFeature,
  botsFeature,
  settingsFeature,
  premiumFeature,
  notificationsFeature,
];
