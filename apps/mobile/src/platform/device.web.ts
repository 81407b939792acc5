import { osName } from "expo-device";
import type * as phone from "./device";

// Each browser also claims to be those after it.
const BROWSERS = { Edg: "Edge", OPR: "Opera", Firefox: "Firefox", Chrome: "Chrome", Safari: "Safari" };
const browser = Object.entries(BROWSERS).find(([token]) => navigator.userAgent.includes(`${token}/`))?.[1] ?? "Browser";

export const device: typeof phone.device = { name: osName ? `${browser} on ${osName}` : browser, platform: "web" };
