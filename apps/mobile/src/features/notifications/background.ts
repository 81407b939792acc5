// What the system may run with no screen mounted. The tasks must be defined as the bundle loads.
import type { Account } from "@messenger/client";
import { messenger } from "../../account";
import { backgroundDelivery } from "../../platform/background-delivery";
import { defineAlertActions } from "../../platform/push-gateway";
import { alertsOf } from "./service";

/** Systems allow a task about 30 s. What is not sent by then stays in the outbox. */
const SENDING_MS = 15_000;

function untilSent({ store, platform }: Account): Promise<void> {
  const isSending = () =>
    Object.values(store.getState().chats).some(({ pending }) => pending.some(({ status }) => status === "sending"));
  return new Promise((resolve) => {
    if (!isSending()) return resolve();
    const cancel = platform.clock.after(SENDING_MS, finish);
    const unsubscribe = store.subscribe(() => isSending() || finish());
    function finish() {
      cancel();
      unsubscribe();
      resolve();
    }
  });
}

async function whileAwake(act?: () => Promise<void>): Promise<void> {
  await messenger.start();
  const session = messenger.session.getState();
  if (session.status !== "signedIn") return;
  const alerts = alertsOf(session.account);
  await alerts.settled();
  await act?.();
  await Promise.all([alerts.catchUp(), untilSent(session.account)]);
}

backgroundDelivery.define(whileAwake);
defineAlertActions(whileAwake);
