import { expect, test } from "bun:test";
import { checkDestination, isPublicAddress } from "./address-guard";

// Nothing here opens a connection: the guard only reads addresses, and the resolver is a table.
const policy = (answers: string[], allowedHosts: string[] = []) => ({ allowedHosts, resolveHost: async () => answers });
const PUBLIC = "93.184.215.14";

test.each([
  "127.0.0.1",
  "0.0.0.0",
  "10.1.2.3",
  "172.16.0.1",
  "192.168.1.1",
  "169.254.0.1",
  "100.64.0.1",
  "198.18.0.1",
  "224.0.0.1",
  "255.255.255.255",
  "::",
  "::1",
  "::127.0.0.1",
  "::ffff:127.0.0.1",
  "fc00::1",
  "fe80::1",
  "64:ff9b::7f00:1",
  "2002:7f00:1::",
  "not an address",
])("%s is not public", (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test("a public HTTPS host passes, pinned to the address that was checked", async () => {
  const { address } = await checkDestination("https://hooks.test/a", policy(["2606:2800::1", PUBLIC]));
  expect(address).toBe(PUBLIC);
});

test.each([
  ["http://hooks.test/", [PUBLIC], "HTTPS"],
  ["ftp://hooks.test/", [PUBLIC], "not a web address"],
  ["https://me:secret@hooks.test/", [PUBLIC], "password"],
  ["https://hooks.test/", [PUBLIC, "127.0.0.1"], "public address"],
  ["https://hooks.test/", [], "public address"],
  ["https://2130706433/", [PUBLIC], "public address"],
  ["https://0x7f.1/", [PUBLIC], "public address"],
  ["https://[::ffff:7f00:1]/", [PUBLIC], "public address"],
])("%s resolving to %j is refused", async (url, answers, reason) => {
  await expect(checkDestination(url, policy(answers))).rejects.toThrow(reason);
});

test("a listed host may be private and plain, on the listed port only", async () => {
  const listed = policy(["127.0.0.1"], ["Hooks.test:8080"]);
  expect((await checkDestination("http://hooks.test:8080/", listed)).address).toBe("127.0.0.1");
  await expect(checkDestination("https://hooks.test:8081/", listed)).rejects.toThrow("public address");
});
