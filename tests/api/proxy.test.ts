import { SIGN_IN_PATH } from "@messenger/contract";
import { expect, test } from "bun:test";
import { useTestServer } from "../support/server";

const server = await useTestServer({
  env: { HOST: "127.0.0.1", BEHIND_TLS_PROXY: "true", PUBLIC_URL: "https://chat.example.org/" },
  rateTiers: { signIn: { points: 1, seconds: 300 } },
});

function openSignIn(forwardedFor: string, origin = "https://chat.example.org") {
  const query = new URLSearchParams({ redirect_uri: `${origin}/signed-in`, code_challenge: "x".repeat(43) });
  return fetch(`${server.url}${SIGN_IN_PATH}?${query.toString()}`, { headers: { "X-Forwarded-For": forwardedFor } });
}

test("behind a proxy, sign-in returns only to the public address, with HSTS", async () => {
  const response = await openSignIn("192.0.2.1");
  expect([response.status, response.headers.get("Strict-Transport-Security")]).toEqual([200, "max-age=31536000"]);
  expect((await openSignIn("192.0.2.2", server.url)).status).toBe(400);
});

test("limits follow the address that the proxy saw, and an IPv6 network counts as one", async () => {
  const statuses = [];
  for (const from of ["192.0.2.3", "198.51.100.9, 192.0.2.3", "2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"]) {
    statuses.push((await openSignIn(from)).status);
  }
  expect(statuses).toEqual([200, 429, 200, 429, 200]);
});
