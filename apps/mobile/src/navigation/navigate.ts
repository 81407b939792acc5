import type { ChatId } from "@messenger/contract";
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigationAction,
} from "@react-navigation/native";
import type { ParamList } from "./hooks";
import type { Routes } from "./routes";

export const navigationRef = createNavigationContainerRef<ParamList>();

export const HOME_ROUTE = { name: "ChatList" } as const;

let waiting: NavigationAction | null = null;

/** While the app is starting, signed out or locked, the latest request waits. */
function dispatchWhenReady(action: NavigationAction): void {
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
  // The same key keeps the chat list mounted, with its scroll position.
  const key = navigationRef.isReady() ? navigationRef.getRootState()?.routes[0]?.key : undefined;
  dispatchWhenReady(
    CommonActions.reset({
      index: 1,
      routes: [
        { ...HOME_ROUTE, key },
        { name: "Conversation", params },
      ],
    }),
  );
}

export const navigateHome = (): void => dispatchWhenReady(StackActions.popTo(HOME_ROUTE.name));
