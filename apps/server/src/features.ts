import { registerAccounts } from "./accounts/register";
import { registerAlerts } from "./alerts/register";
import { registerAttachments } from "./attachments/register";
import { registerBots } from "./bots/register";
import type { Context } from "./core/context";
import { registerPeople } from "./people/register";
import { registerPremium } from "./premium/register";
import { registerSearch } from "./search/register";
import { registerSecretChats } from "./secret/register";

export function registerFeatures(context: Context): void {
  const messaging = {};
  registerAccounts(context);
  registerPeople(context, messaging);
  registerAttachments(context);
  registerSearch(context);
  registerSecretChats(context);
  registerBots(context, messaging);
  registerPremium(context);
  registerAlerts(context);
}
