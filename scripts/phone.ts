// Starts the server on the local network and Expo beside it. Arguments are passed on to `expo start`.
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { expo } from "./expo";

const onLocalNetwork = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === "IPv4" && !address.internal)?.address;
const host = process.env.HOST ?? onLocalNetwork;
if (!host) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set HOST.");
  process.exit(1);
}
const serverUrl = `http://${host}:${process.env.PORT ?? 3000}`;

console.log(`
Put the phone on the same network as this computer, and scan the code below with Expo Go or a development build.
The Sign-in screen will offer ${serverUrl}. If the phone cannot reach it, check the firewall or set HOST.
This is plain HTTP, open to that network: use it only on one you trust. Release builds require HTTPS.
`);

const server = Bun.spawn([process.execPath, join(import.meta.dir, "../apps/server/src/main.ts")], {
  env: { LOG_LEVEL: "warn", ...process.env, HOST: host, ALLOW_PLAIN_HTTP: "true" },
  stdio: ["ignore", "inherit", "inherit"],
});
try {
  await expo(["start", ...process.argv.slice(2)], { EXPO_PUBLIC_SERVER_URL: serverUrl });
} finally {
  server.kill();
}
