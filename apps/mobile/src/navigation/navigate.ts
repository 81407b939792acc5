import type { ChatId } from "@messenger/contract";
import { CommonActions, createNavigationContainerRef, type NavigationAction } from "@react-navigation/native";
import type { ParamList } from "./hooks";
import type { Routes } from "./routes";

export const navigationRef = createNavigationContainerRef<ParamList>();

/** The fixed key keeps the chat list mounted, with its scroll position, across resets. */
export const HOME_ROUTE = { name: "ChatList", key: "home" } as const;

let waiting: NavigationAction | null = null;

/** While the app is starting, signed out or locked, the latest request waits. */
export function dispatchWhenReady(action: NavigationAction): void {
  if (navigationRef.isReady()) navigationRef.dispatch(action);
  else waiting = action;
}

export function dispatchWaiting(): void {
  if (waiting) navigationRef.dispatch(waiting);
  waiting = null;
}

/** Opens a screen from anywhere, also from outside React. */
export function navigate<Name extends keyof Routes>(
  name: Name,
  ...[params]: undefined extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
): void {
  dispatchWhenReady(CommonActions.navigate(name, params));
}

/** Opens a chat with only the chat list behind it. */
export function showChat(chatId: ChatId, seq?: number): void {
  const params = seq === undefined ? { chatId } : { chatId, seq };
  dispatchWhenReady(CommonActions.reset({ routes: [HOME_ROUTE, { name: "Conversation", params }] }));
}
