import { startAlerts, type Account, type Alerts, type AlertsState } from "@messenger/client";
import { useStore } from "zustand";
import { messenger, useAccount } from "../../account";
import { backgroundDelivery } from "../../platform/background-delivery";
import { crashReporter } from "../../platform/crash-reporter";
import { pushGateway } from "../../platform/push-gateway";
import { stayConnected } from "../../platform/stay-connected";

export const reportFailure = (error: unknown): void => crashReporter.report(error);

const running = new WeakMap<Account, Alerts>();

/** Alerts belong to the account and not to a screen, because they must also run while there is none. */
export function alertsOf(account: Account): Alerts {
  let alerts = running.get(account);
  if (!alerts) {
    const mayBeSuspended = () => backgroundDelivery.mayBeSuspended();
    alerts = startAlerts(account, { gateway: pushGateway, mayBeSuspended, onError: reportFailure });
    running.set(account, alerts);
    account.onSignOut(() => {
      Promise.all([backgroundDelivery.schedule(false), stayConnected?.set(false)]).catch(reportFailure);
    });
  }
  return alerts;
}

// An account also closes without signing out, when another tab takes over. That tab then shows the alerts.
messenger.session.subscribe((session, before) => {
  if (before.status !== "signedIn" || (session.status === "signedIn" && session.account === before.account)) return;
  running.get(before.account)?.release().catch(reportFailure);
});

export const useAlerts = (): Alerts => alertsOf(useAccount());

export const useAlertsState = <Selected>(select: (state: AlertsState) => Selected): Selected =>
  useStore(useAlerts().store, select);
