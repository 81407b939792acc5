import { z } from "zod";
import { chatParamsSchema } from "./chats";
import { doneSchema, endpoint } from "./endpoint";
import { instantSchema, userIdSchema } from "./ids";
import { displayNameSchema, isBotUsername } from "./people";
import { nameText, storableString, usernameSchema } from "./text";

export const BOT_LIMITS = { perOwner: 20, commands: 100 } as const;

const botCommandSchema = z.object({
  command: z
    .string()
    .overwrite((typed) => typed.trim().replace(/^\//, "").toLowerCase())
    .regex(/^[a-z0-9_]{1,32}$/, "Use 1 to 32 letters (a–z), digits or underscores"),
  description: storableString().trim().min(1, { error: "Say what it does", abort: true }).pipe(nameText(256)),
});
export type BotCommand = z.infer<typeof botCommandSchema>;

export const botCommandsSchema = z
  .array(botCommandSchema)
  .max(BOT_LIMITS.commands, `Use at most ${BOT_LIMITS.commands} commands`)
  .refine((list) => new Set(list.map(({ command }) => command)).size === list.length, "List each command once");

/** Only its form. The server also checks where it leads. */
export const webhookUrlSchema = storableString()
  .trim()
  .max(2000)
  .regex(/^https?:\/\/\S+$/i, "Enter a full address, such as https://example.com/hook");

/** A bot as its owner sees it. */
const botSchema = z.object({
  id: userIdSchema,
  username: z.string(),
  displayName: z.string(),
  webhookUrl: z.string().nullable(),
  commands: z.array(botCommandSchema),
  pendingUpdates: z.int(),
  /** Why the webhook last failed. Setting the webhook clears it. */
  lastError: z.object({ message: z.string(), at: instantSchema }).nullable(),
});
export type Bot = z.infer<typeof botSchema>;

export const newBotSchema = z.object({
  displayName: displayNameSchema,
  username: usernameSchema.refine(isBotUsername, "A bot's username must end in “bot”"),
});

const botParams = z.object({ botId: userIdSchema });
const tokenSchema = z.object({ token: z.string() });

export const listBots = endpoint({ method: "get", path: "/bots", summary: "My bots", response: z.array(botSchema) });

export const createBot = endpoint({
  method: "post",
  path: "/bots",
  summary: "Create a bot. Its token is shown only here",
  body: newBotSchema,
  response: tokenSchema.extend({ bot: botSchema }),
});

export const updateBot = endpoint({
  method: "patch",
  path: "/bots/{botId}",
  summary: "Set a bot's webhook or commands",
  params: botParams,
  body: z.strictObject({ webhookUrl: webhookUrlSchema.nullable(), commands: botCommandsSchema }).partial(),
  response: botSchema,
});

export const regenerateBotToken = endpoint({
  method: "post",
  path: "/bots/{botId}/token",
  summary: "Replace a bot's token. The old one stops working at once",
  params: botParams,
  response: tokenSchema,
});

export const deleteBot = endpoint({
  method: "delete",
  path: "/bots/{botId}",
  summary: "Delete a bot and erase its messages",
  params: botParams,
  response: doneSchema,
});

export const listChatCommands = endpoint({
  method: "get",
  path: "/chats/{chatId}/commands",
  summary: "The commands of the bots in a chat",
  params: chatParamsSchema,
  response: z.array(botCommandSchema.extend({ botUsername: z.string() })),
});
