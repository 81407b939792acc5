import { CONFIRM_PATH, getProtection, requestDeletion, SIGN_IN_PATH } from "@messenger/contract";
import { afterAll, expect, test } from "bun:test";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import Provider from "oidc-provider";
import { createPasswordAccount } from "../../apps/server/src/accounts/passwords";
import { useTestServer } from "../support/server";
import { enterPassword, PASSWORD, SignInSheet } from "../support/sign-in";

const listener = createServer().listen(0, "127.0.0.1");
await once(listener, "listening");
afterAll(() => void listener.close());
const issuer = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
const server = await useTestServer({
  env: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: "messenger", OIDC_CLIENT_SECRET: "secret" },
});
const redirect_uris = server.urls.map((url) => `${url}/auth/platform/callback`);
const provider = new Provider(issuer, {
  clients: [{ client_id: "messenger", client_secret: "secret", redirect_uris }],
});
listener.on("request", provider.callback());

/** The provider's own login and consent pages. */
const signInAtIssuer = async (sheet: SignInSheet, login: string) =>
  (await sheet.submit({ login, password: "any" })).submit();

async function withPlatformAccount(login: string, path = SIGN_IN_PATH) {
  const sheet = await SignInSheet.open(server.nextUrl(), path);
  return signInAtIssuer(await sheet.follow("Continue with platform account"), login);
}

async function link(account: string, login: string) {
  const sheet = await SignInSheet.open(server.nextUrl());
  return signInAtIssuer(await sheet.submit({ account, password: PASSWORD, link: "on" }), login);
}

test("a platform account makes an account at first, and signs in to the same one afterwards", async () => {
  const first = await (await withPlatformAccount("ada")).session();
  expect((await (await withPlatformAccount("ada")).session()).id).toBe(first.id);
  expect((await first.api(getProtection)).hasPassword).toBe(false);
  const { rows } = await server.context.pool.query("SELECT auth_subject FROM users WHERE id = $1", [first.id]);
  expect(rows).toEqual([{ auth_subject: `${issuer} ada` }]);
  expect(await first.api(requestDeletion, { body: (await withPlatformAccount("ada", CONFIRM_PATH)).proof })).toEqual({
    done: true,
  });
});

test("a password account still signs in, and a matching name does not link it", async () => {
  const { userId } = await createPasswordAccount(server.context, "grace", PASSWORD);
  expect((await (await withPlatformAccount("grace")).session()).id).not.toBe(userId);
  expect((await (await enterPassword(server.url, "grace")).session()).id).toBe(userId);
});

test("its owner links a password account by signing in to both, once", async () => {
  const { userId } = await createPasswordAccount(server.context, "alan", PASSWORD);
  expect((await (await link("alan", "turing")).session()).id).toBe(userId);
  expect((await (await withPlatformAccount("turing")).session()).id).toBe(userId);

  await createPasswordAccount(server.context, "impostor", PASSWORD);
  expect((await link("impostor", "turing")).error).toContain("already linked");
  expect((await link("alan", "someone-else")).error).toContain("already linked");
});

test("new password accounts and callbacks that this browser never asked for are refused", async () => {
  const sheet = await SignInSheet.open(server.url);
  expect((await sheet.submit({ account: "new", password: PASSWORD, intent: "create" })).status).toBe(403);
  expect((await fetch(`${redirect_uris[0]}?code=x&state=y`)).status).toBe(400);
});
