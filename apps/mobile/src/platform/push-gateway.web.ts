import type { Alert, AlertPermission, AlertResponse } from "@messenger/client";
import type * as phone from "./push-gateway";

const TITLE = document.title;
const open = new Map<string, Alert & { notification: Notification }>();
let handler: ((response: AlertResponse) => Promise<void>) | null = null;

// Browsers on phones show notifications only for a push service's worker, and freeze a tab that is not in front.
const isSupported = "Notification" in window && window.isSecureContext && !/Android/.test(navigator.userAgent);

const toPermission = (answer: NotificationPermission): AlertPermission => (answer === "default" ? "undecided" : answer);

function close(id: string): void {
  open.get(id)?.notification.close();
  open.delete(id);
}

// A page cannot find its notifications again after a reload, and so could never withdraw them.
window.addEventListener("pagehide", () => [...open.keys()].forEach(close));

export const pushGateway: typeof phone.pushGateway = {
  // A notification here cannot outlive the account's page, so none needs the token.
  register: async () => {},

  onReceive(next) {
    handler = next;
    return () => (handler = null);
  },

  async setBadge(count) {
    document.title = count > 0 ? `(${count}) ${TITLE}` : TITLE;
    // Only an installed app has an icon to mark.
    if ("setAppBadge" in navigator) await navigator.setAppBadge(count).catch(() => {});
  },

  async show(alert, manner) {
    const { id, title, body, target } = alert;
    const options = { tag: id, body, icon: "/favicon.ico", silent: manner !== "sound", renotify: manner === "sound" };
    const notification = new Notification(title, options);
    open.set(id, { ...alert, notification });
    notification.addEventListener("close", () => open.get(id)?.notification === notification && open.delete(id));
    notification.addEventListener("click", () => {
      window.focus();
      close(id);
      void handler?.({ action: "open", target });
    });
  },

  withdraw: async (id) => close(id),
  showing: async () => open,
  permission: async () => (isSupported ? toPermission(Notification.permission) : "unsupported"),
  requestPermission: async () => (isSupported ? toPermission(await Notification.requestPermission()) : "unsupported"),
};

export const defineAlertActions: typeof phone.defineAlertActions = () => {};
