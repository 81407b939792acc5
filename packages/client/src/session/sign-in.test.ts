import { expect, test } from "bun:test";
import { prepareSignIn, serverOrigin } from "./sign-in";

test.each([
  [" Chat.Example.org/ ", "https://chat.example.org"],
  ["https://chat.example.org:8443/join/abc", "https://chat.example.org:8443"],
  ["localhost:3000", "http://localhost:3000"],
  ["http://127.0.0.1:3000/", "http://127.0.0.1:3000"],
])("the address %j means %s", (typed, origin) => {
  expect(serverOrigin(typed)).toBe(origin);
});

test.each(["", "two words", "ftp://example.org", "http://example.org", "http://localhost.example.org"])(
  "the address %j is refused",
  (typed) => {
    expect(() => serverOrigin(typed)).toThrow("address");
  },
);

test("a sign-in accepts only the return that carries its own state", async () => {
  const platform = {
    randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
    sha256: async (bytes) => Bun.SHA256.hash(bytes),
  };
  const attempt = await prepareSignIn(platform, "https://example.org", "securemessenger://signed-in", "signIn");
  const query = new URL(attempt.url).searchParams;

  const { code, codeVerifier } = attempt.proofFrom(`securemessenger://signed-in?code=abc&state=${query.get("state")}`);
  expect(code).toBe("abc");
  expect(Bun.SHA256.hash(codeVerifier, "base64url")).toBe(query.get("code_challenge"));
  expect(() => attempt.proofFrom("securemessenger://signed-in?code=abc&state=other")).toThrow();
});
