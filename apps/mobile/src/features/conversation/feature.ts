import type { MessageRef } from "@messenger/contract";
import type { Feature } from "../../navigation/feature";
import { ConversationScreen } from "./ConversationScreen";
import { ForwardScreen } from "./ForwardScreen";

declare module "../../navigation/routes" {
  interface Routes {
    Forward: MessageRef;
  }
}

export const conversationFeature: Feature = {
  screens: {
    Conversation: { component: ConversationScreen, title: "Chat", path: "chat/:chatId" },
    Forward: { component: ForwardScreen, title: "Forward", path: "chat/:chatId/forward/:seq" },
  },
};
