import type { AlertTarget } from "@messenger/client";
import { useEffect } from "react";
import { useAccountState } from "../../account";
import { navigate, navigateHome, showChat } from "../../navigation";
import { backgroundDelivery } from "../../platform/background-delivery";
import { stayConnected } from "../../platform/stay-connected";
import { AlertBanner } from "./AlertBanner";
import { reportFailure, useAlerts, useAlertsState } from "./service";
import { deviceTimeZone } from "./time-of-day";

function open(target: AlertTarget): void {
  if (target.screen === "chat") showChat(target.chatId, target.seq);
  else if (target.screen === "chats") navigateHome();
  else navigate(target.screen === "sessions" ? "Sessions" : "NotificationCheckUp");
}

/** Follows taps on alerts, keeps background delivery in line with the settings, and draws the banner. */
export function NotificationsCompanion() {
  const alerts = useAlerts();
  const inFront = useAccountState(({ attention }) => attention.inFront);
  const locked = useAccountState(({ attention }) => attention.locked);
  const caughtUp = useAccountState((state) => state.caughtUp);
  const opening = useAlertsState((state) => state.opening);
  const isOn = useAlertsState(
    ({ permission, preferences }) => permission && permission === "granted" && preferences.enabled,
  );
  const keepsConnection = useAlertsState(({ preferences }) => preferences.stayConnected);

  useEffect(() => {
    // Under the lock too, so that unlocking shows this chat and never the one from before.
    if (!opening) return;
    alerts.markOpened();
    open(opening);
  }, [alerts, opening]);

  useEffect(() => {
    if (isOn === null || !inFront) return;
    Promise.all([backgroundDelivery.schedule(isOn), stayConnected?.set(isOn && keepsConnection)]).catch(reportFailure);
  }, [isOn, keepsConnection, inFront]);

  useEffect(() => {
    // If this cannot be saved, it is tried again at the next return.
    if (inFront && caughtUp && !locked) alerts.followTimeZone(deviceTimeZone()).catch(() => {});
  }, [alerts, inFront, caughtUp, locked]);

  return locked ? null : <AlertBanner />;
}
