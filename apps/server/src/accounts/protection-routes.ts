import {
  beginTwoStep,
  changePassword,
  confirmTwoStep,
  disableTwoStep,
  DONE,
  getProtection,
  Refusal,
} from "@messenger/contract";
import type { Context, Viewer } from "../core/context";
import {
  credentialsOf,
  hashPassword,
  limitGuesses,
  passwordMatches,
  updateCredentials,
  type Credentials,
} from "./passwords";
import { createRecoveryCodes } from "./recovery-codes";
import { endSessions } from "./sessions";
import { createTotpSecret, spendTotpCode } from "./totp";

export function serveProtection(context: Context): void {
  const { db, http, limits } = context;

  async function passwordAccountOf({ userId }: Viewer): Promise<Credentials> {
    const account = await credentialsOf(db, userId);
    if (!account) throw new Refusal("conflict", "You sign in with your platform account. Manage its protection there.");
    return account;
  }

  async function provePassword(viewer: Viewer, password: string): Promise<Credentials> {
    const account = await passwordAccountOf(viewer);
    const right = await limitGuesses(limits, [["guess", viewer.userId]], () => passwordMatches(account, password));
    if (!right) throw new Refusal("wrong_credentials", "That password isn't right.");
    return account;
  }

  async function changeAndEndOtherSessions(viewer: Viewer, change: Partial<Credentials>): Promise<void> {
    await updateCredentials(db, viewer.userId, change);
    await endSessions(context, viewer.userId, { except: viewer.sessionId });
  }

  http.serve(getProtection, "read", async ({ viewer }) => {
    const account = await credentialsOf(db, viewer.userId);
    return {
      accountName: account?.accountName ?? null,
      hasPassword: account !== undefined,
      twoStep: account?.twoStep ?? false,
      recoveryCodesLeft: account?.recoveryCodeHashes.length ?? 0,
    };
  });

  http.serve(changePassword, "create", async ({ viewer, body }) => {
    await provePassword(viewer, body.currentPassword);
    await changeAndEndOtherSessions(viewer, { passwordHash: await hashPassword(body.newPassword) });
    return DONE;
  });

  http.serve(beginTwoStep, "create", async ({ viewer, body }) => {
    const account = await provePassword(viewer, body.currentPassword);
    if (account.twoStep) throw new Refusal("conflict", "Two-step sign-in is already on.");
    const offer = createTotpSecret(account.accountName);
    await updateCredentials(db, viewer.userId, { totpSecret: offer.secret, totpLastPeriod: 0 });
    return offer;
  });

  http.serve(confirmTwoStep, "create", async ({ viewer, body }) => {
    const account = await passwordAccountOf(viewer);
    if (account.twoStep || !account.totpSecret)
      throw new Refusal("conflict", "Start setting up two-step sign-in again.");
    const right = await limitGuesses(limits, [["guess", viewer.userId]], () =>
      spendTotpCode(context, account, body.code),
    );
    if (!right) throw new Refusal("wrong_credentials", "That code isn't right. Enter the newest one.");
    const { recoveryCodes, recoveryCodeHashes } = createRecoveryCodes();
    await changeAndEndOtherSessions(viewer, { twoStep: true, recoveryCodeHashes });
    return { recoveryCodes };
  });

  http.serve(disableTwoStep, "create", async ({ viewer, body }) => {
    await provePassword(viewer, body.currentPassword);
    await changeAndEndOtherSessions(viewer, { twoStep: false, totpSecret: null });
    return DONE;
  });
}
