import { Refusal } from "@messenger/contract";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Portal } from "react-native-paper";
import { messenger } from "../../account";
import { useWaitingLink } from "../../platform/links";
import { openSignInSheet } from "../../platform/sign-in-sheet";
import { SignInScreen } from "./SignInScreen";

jest.mock("../../account/messenger", () => ({ messenger: { prepareSignIn: jest.fn(), checkServer: jest.fn() } }));
jest.mock("../../platform/sign-in-sheet");
jest.mock("../../platform/links", () => ({
  useWaitingLink: require("zustand").create(() => ({ url: null })),
  installedAppLink: () => null,
  forgetLink: () => require("../../platform/links").useWaitingLink.setState({ url: null }),
}));

const show = () => render(<SignInScreen reason={null} lastServerUrl="https://home.test" />, { wrapper: Portal.Host });
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const followLink = () =>
  act(() => useWaitingLink.setState({ url: "securemessenger://join/abc?server=https%3A%2F%2Fother.test" }));
const address = () => screen.getByLabelText("Server address", { includeHiddenElements: true }).props.value;

test("an unreachable server is said so, and the typed address is kept", async () => {
  messenger.checkServer.mockRejectedValue(new Refusal("unavailable", "No answer"));
  await show();
  await fireEvent.changeText(screen.getByLabelText("Server address"), "typo.test");
  await press("Continue with platform account");

  expect(await screen.findByText("Can't reach sign-in, try again")).toBeTruthy();
  expect(messenger.checkServer.mock.calls).toEqual([["typo.test"]]);
  expect(openSignInSheet).not.toHaveBeenCalled();
  expect(address()).toBe("typo.test");
});

test("a link to another server changes the address only after asking, by name", async () => {
  await show();
  await followLink();
  expect(screen.getByText(/leads to other\.test/)).toBeTruthy();
  await press("Cancel");
  expect(address()).toBe("https://home.test");
  expect(useWaitingLink.getState().url).toBeNull();

  await followLink();
  await press("Use this server");
  expect(address()).toBe("https://other.test");
  expect(useWaitingLink.getState().url).toContain("join/abc");
});
