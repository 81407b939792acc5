import { createStore } from "zustand/vanilla";

const mockTasks = {};
const mockMessenger = { start: jest.fn(), session: createStore(() => ({ status: "loading" })) };
const mockAlerts = { settled: jest.fn(), catchUp: jest.fn() };

jest.mock("../../account", () => ({ messenger: mockMessenger }));
jest.mock("./service", () => ({ alertsOf: () => mockAlerts }));
jest.mock("../../platform/background-delivery", () => ({
  backgroundDelivery: { define: (task) => (mockTasks.periodic = task) },
}));
jest.mock("../../platform/push-gateway", () => ({ defineAlertActions: (task) => (mockTasks.action = task) }));
require("./background");

const store = createStore(() => ({ chats: {} }));
const clock = {
  after(delayMs, task) {
    const timer = setTimeout(() => task(), delayMs);
    return () => clearTimeout(timer);
  },
};
const setReply = (...statuses) =>
  store.setState({ chats: { ada: { pending: statuses.map((status) => ({ status })) } } });
const opensAs = (session) =>
  mockMessenger.start.mockImplementation(async () => mockMessenger.session.setState(session));

/** Keeps a step pending until the returned function is called. */
function hold(step) {
  let finish;
  step.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  return finish;
}

/** Starts a task as the system would, and returns what is called when it ends. */
async function run(task, act?) {
  const ended = jest.fn();
  void task(act).then(ended);
  await jest.advanceTimersByTimeAsync(0);
  return ended;
}

beforeEach(() => {
  jest.useFakeTimers();
  for (const step of Object.values(mockAlerts)) step.mockReset();
  mockMessenger.session.setState({ status: "loading" }, true);
  opensAs({ status: "signedIn", account: { store, platform: { clock } } });
  setReply();
});
afterEach(() => jest.useRealTimers());

test("the periodic task opens the account with no screen, and lasts until it has caught up", async () => {
  const finishCatchingUp = hold(mockAlerts.catchUp);
  const ended = await run(mockTasks.periodic);
  expect(ended).not.toHaveBeenCalled();
  finishCatchingUp();
  await jest.advanceTimersByTimeAsync(0);
  expect(ended).toHaveBeenCalled();
});

test("a failed catch-up fails the task", async () => {
  mockAlerts.catchUp.mockRejectedValue(new Error("offline"));
  await expect(mockTasks.periodic()).rejects.toThrow("offline");
});

test("an action does nothing on a device that has signed out", async () => {
  opensAs({ status: "signedOut" });
  const act = jest.fn();
  await mockTasks.action(act);
  expect(act).not.toHaveBeenCalled();
  expect(mockAlerts.catchUp).not.toHaveBeenCalled();
});

test("an action waits until alerts are ready for it", async () => {
  const finishStarting = hold(mockAlerts.settled);
  const act = jest.fn();
  await run(mockTasks.action, act);
  expect(act).not.toHaveBeenCalled();
  finishStarting();
  await jest.advanceTimersByTimeAsync(0);
  expect(act).toHaveBeenCalledTimes(1);
});

test.each([
  ["is sent", []],
  ["has failed", ["failed"]],
])("a reply keeps the app awake until it %s", async (_, statuses) => {
  const ended = await run(mockTasks.action, async () => setReply("sending"));
  expect(ended).not.toHaveBeenCalled();
  setReply(...statuses);
  await jest.advanceTimersByTimeAsync(0);
  expect(ended).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test("a reply that cannot be sent ends the task before the system would", async () => {
  const ended = await run(mockTasks.action, async () => setReply("sending"));
  await jest.advanceTimersByTimeAsync(25_000);
  expect(ended).toHaveBeenCalled();
});
