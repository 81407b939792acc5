import { CONFIRM_PATH, NATIVE_REDIRECT_URI, Refusal, SIGN_IN_PATH, WEB_REDIRECT_PATH } from "@messenger/contract";
import { z } from "zod";

const flowSchema = z.object({
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  state: z
    .string()
    .regex(/^[ -~]{0,256}$/)
    .default(""),
  purpose: z.enum(["session", "confirmation"]).default("session"),
});

/** What the app asked for when it opened the sheet. Every page hands it on in its addresses, so the server keeps nothing. */
export type Flow = z.infer<typeof flowSchema>;

export const PAGE_PATHS = {
  secondStep: "/auth/second-step",
  reset: "/auth/reset",
  platform: "/auth/platform",
  platformCallback: "/auth/platform/callback",
} as const;

export function parseFlow(params: Record<string, string | undefined>, origin: string): Flow {
  const flow = flowSchema.safeParse(params).data;
  if (flow && [NATIVE_REDIRECT_URI, origin + WEB_REDIRECT_PATH].includes(flow.redirect_uri)) return flow;
  throw new Refusal("invalid_input", `This sign-in link isn't valid. Open the app at ${origin} and start again.`);
}

export const stepUrl = (path: string, flow: Flow) => `${path}?${new URLSearchParams(flow).toString()}`;

export const startUrl = (flow: Flow) => stepUrl(flow.purpose === "session" ? SIGN_IN_PATH : CONFIRM_PATH, flow);

export const returnUrl = ({ redirect_uri, state }: Flow, code: string) =>
  `${redirect_uri}?${new URLSearchParams({ code, state }).toString()}`;
