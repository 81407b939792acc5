import type { Feature } from "../../navigation/feature";
import "./background";
import { ChatNotificationsScreen } from "./ChatNotificationsScreen";
import { CheckUpScreen } from "./CheckUpScreen";
import { DecisionsScreen } from "./DecisionsScreen";
import { KeywordsScreen } from "./KeywordsScreen";
import { NotificationsCompanion } from "./NotificationsCompanion";
import { NotificationsScreen } from "./NotificationsScreen";
import { OverridesScreen } from "./OverridesScreen";
import { QuietHoursScreen } from "./QuietHoursScreen";

declare module "../../navigation/routes" {
  interface Routes {
    QuietHours: undefined;
    Keywords: undefined;
    NotificationOverrides: undefined;
    AlertDecisions: undefined;
    NotificationCheckUp: undefined;
  }
}

const ROOT = "settings/notifications";

export const notificationsFeature: Feature = {
  screens: {
    Notifications: { component: NotificationsScreen, title: "Notifications", path: ROOT },
    ChatNotifications: {
      component: ChatNotificationsScreen,
      title: "Notifications",
      path: "chat/:chatId/notifications",
    },
    QuietHours: { component: QuietHoursScreen, title: "Quiet hours", path: `${ROOT}/quiet-hours` },
    Keywords: { component: KeywordsScreen, title: "Keywords", path: `${ROOT}/keywords` },
    NotificationOverrides: {
      component: OverridesScreen,
      title: "Chats with their own settings",
      path: `${ROOT}/chats`,
    },
    AlertDecisions: { component: DecisionsScreen, title: "Why did this alert me, or not?", path: `${ROOT}/why` },
    NotificationCheckUp: { component: CheckUpScreen, title: "Check-up", path: `${ROOT}/check-up` },
  },
  Companion: NotificationsCompanion,
};
