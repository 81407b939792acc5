import { DEFAULT_CHAT_ALERTS, DEFAULT_SETTINGS } from "@messenger/contract";
import { act, render } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { createStore } from "zustand";
import { AccountContext, useAccountState } from "../../account/context";
import { chatListProps } from "./ChatRow";
import { ChatSummary } from "./ChatSummary";

jest.mock("../../account/messenger", () => ({}));
jest.mock("./ChatSummary", () => ({ ChatSummary: jest.fn(() => null) }));
jest.mock("./useChatActions", () => ({ useChatActions: () => [] }));
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => (props) => props.children);

const chat = (id) => ({ info: { id, type: "group" }, membership: { alerts: DEFAULT_CHAT_ALERTS }, unread: [] });

function Rows() {
  return <FlatList {...chatListProps} data={useAccountState((state) => state.chatOrder)} />;
}

test("an arriving message redraws its own row and no other, although it reorders the list", async () => {
  const chats = { a: chat("a"), b: chat("b"), c: chat("c") };
  const store = createStore(() => ({ me: { settings: DEFAULT_SETTINGS }, chats, chatOrder: ["a", "b", "c"] }));
  await render(
    <AccountContext value={{ store, now: Date.now }}>
      <Rows />
    </AccountContext>,
  );
  expect(ChatSummary).toHaveBeenCalledTimes(3);
  ChatSummary.mockClear();

  await act(() => store.setState({ chats: { ...chats, c: { ...chats.c, unread: [1] } }, chatOrder: ["c", "a", "b"] }));
  expect(ChatSummary.mock.calls.map(([props]) => props.chat.info.id)).toEqual(["c"]);
});
