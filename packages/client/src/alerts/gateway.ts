import { chatIdSchema, counterSchema } from "@messenger/contract";
import { z } from "zod";
import type { ChatKind } from "./levels";

/** Where a tap leads. The system keeps it with the alert, so it holds ids only and is checked when it comes back. */
export const alertTargetSchema = z.union([
  z.object({
    screen: z.literal("chat"),
    chatId: chatIdSchema,
    /** The first message that the alert is about. */
    seq: counterSchema.optional(),
    /** How far "Mark as read" reads. */
    upToSeq: counterSchema,
  }),
  z.object({ screen: z.literal(["chats", "sessions", "checkUp"]) }),
]);
export type AlertTarget = z.infer<typeof alertTargetSchema>;

export type AlertChannel = ChatKind | "account";

export interface Alert {
  /** Showing an id again replaces the alert that has it. */
  id: string;
  channel: AlertChannel;
  title: string;
  body: string;
  /** The buttons to offer: none, "Mark as read" and "Mute", or those and "Reply". */
  actions: "none" | "manage" | "reply";
  target: AlertTarget;
}

/** News with a sound, news without one, or a correction that should draw no attention. */
export type Manner = "sound" | "silent" | "update";

export type AlertResponse = { target: AlertTarget } & (
  { action: "open" | "markRead" | "mute" } | { action: "reply"; text: string }
);

export type AlertPermission = "granted" | "undecided" | "denied" | "unsupported";

export type Showing = ReadonlyMap<string, Pick<Alert, "title" | "body" | "actions">>;

/** The system's side of alerts. There is no push vendor: alerts are made on the device from what the socket brings. */
export interface PushGateway {
  /** Readies the system for one signed-in device. Responses to alerts shown under another token are ignored. */
  register(token: string): Promise<void>;
  /** Hears what the user does with an alert, starting with the tap that launched the app. */
  onReceive(handler: (response: AlertResponse) => Promise<void>): () => void;
  setBadge(count: number): Promise<void>;
  show(alert: Alert, manner: Manner): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** What is in the tray now, by id. An alert that was shown and is missing here has been dismissed. */
  showing(): Promise<Showing>;
  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
}
