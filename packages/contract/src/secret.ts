import { z } from "zod";
import { chatParamsSchema } from "./chats";
import { doneSchema, endpoint } from "./endpoint";
import { userIdSchema } from "./ids";

export const NO_SECRET_KEY_MESSAGE = "This contact can't receive secret chats yet.";

export const publishDeviceKey = endpoint({
  method: "put",
  path: "/me/device-key",
  summary: "Publish this device's public key. A changed key closes its secret chats",
  body: z.object({
    publicKey: z.string().regex(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/, "Must be 32 bytes in base64"),
  }),
  response: doneSchema,
});

export const startSecretChat = endpoint({
  method: "post",
  path: "/chats/secret",
  summary: "Get or create a secret chat between this device and a person's most recently active one",
  body: z.object({ userId: userIdSchema }),
  response: chatParamsSchema,
});
