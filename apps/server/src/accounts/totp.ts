import { and, eq, lt } from "drizzle-orm";
import { Secret, TOTP } from "otpauth";
import type { Context } from "../core/context";
import type { Credentials } from "./passwords";
import { credentials } from "./tables";

export function createTotpSecret(accountName: string) {
  const totp = new TOTP({ issuer: "Secure Messenger", label: accountName, secret: new Secret() });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Whether this is the authenticator app's code, give or take 30 seconds. Neither it nor an earlier one works again. */
export async function spendTotpCode({ db, now }: Context, account: Credentials, typed: string): Promise<boolean> {
  const token = typed.normalize("NFKC").replace(/[\s-]/g, "");
  if (!account.totpSecret || !/^\d{6}$/.test(token)) return false;
  const totp = new TOTP({ secret: account.totpSecret });
  const timestamp = now().getTime();
  const drift = totp.validate({ token, timestamp, window: 1 });
  if (drift === null) return false;

  const period = totp.counter({ timestamp }) + drift;
  const spent = await db
    .update(credentials)
    .set({ totpLastPeriod: period })
    .where(
      and(
        eq(credentials.userId, account.userId),
        eq(credentials.totpSecret, account.totpSecret),
        lt(credentials.totpLastPeriod, period),
      ),
    );
  return spent.rowCount === 1;
}
