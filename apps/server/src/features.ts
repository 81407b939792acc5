import { registerAccounts } from "./accounts/register";
import { registerAlerts } from "./alerts/register";
import { registerAttachments } from "./attachments/register";
import { registerBots } from "./bots/register";
import { registerChats } from "./chats/register";
import type { Context } from "./core/context";
import { registerGroups } from "./groups/register";
import { createMessaging } from "./messages/messaging";
import { registerMessages } from "./messages/register";
import { registerPeople } from "./people/register";
import { registerPremium } from "./premium/register";
import { registerSearch } from "./search/register";
import { registerSecretChats } from "./secret/register";
import { registerSync } from "./sync/register";

export function registerFeatures(context: Context): void {
  const messaging = createMessaging(context);
  registerAccounts(context);
  registerPeople(context);
  registerChats(context, messaging);
  registerMessages(context, messaging);
  registerGroups(context, messaging);
  registerSync(context);
  registerAttachments(context);
  registerSearch(context);
  registerSecretChats(context);
  registerBots(context, messaging);
  registerPremium(context);
  registerAlerts(context);
}
