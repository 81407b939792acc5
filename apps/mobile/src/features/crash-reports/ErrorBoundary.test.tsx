import { fireEvent, render, screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { crashReporter } from "../../platform/crash-reporter";
import { ErrorBoundary } from "./ErrorBoundary";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

test("a screen that throws is reported, and a restart is offered", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const report = jest.spyOn(crashReporter, "report");
  const failure = new Error("Boom");
  function Broken(): never {
    throw failure;
  }
  await render(
    <ErrorBoundary>
      <Broken />
    </ErrorBoundary>,
  );
  await fireEvent.press(screen.getByRole("button", { name: "Restart" }));
  expect(report).toHaveBeenCalledWith(failure);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
