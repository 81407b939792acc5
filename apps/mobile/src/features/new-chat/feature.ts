import type { Feature } from "../../navigation/feature";
import { NewChatScreen } from "./NewChatScreen";

export const newChatFeature: Feature = {
  screens: { NewChat: { component: NewChatScreen, title: "New chat", path: "new" } },
};
