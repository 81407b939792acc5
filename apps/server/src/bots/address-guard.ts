import { Refusal } from "@messenger/contract";
import ipaddr from "ipaddr.js";

export interface AddressPolicy {
  /** Hosts, each with or without a port, that the operator trusts to be private or to use plain HTTP. */
  allowedHosts: readonly string[];
  resolveHost(hostname: string): Promise<string[]>;
}

/** Where a webhook's request goes. Connecting to `address` leaves no second look-up for DNS to answer differently. */
export interface Destination {
  url: URL;
  address: string;
}

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  return parsed.range() === "unicast" && (parsed.kind() === "ipv4" || parsed.match(GLOBAL_IPV6));
}

const refuse = (reason: string) => new Refusal("invalid_input", reason);

export async function checkDestination(typed: string, policy: AddressPolicy): Promise<Destination> {
  const url = URL.parse(typed);
  if (!url || !["https:", "http:"].includes(url.protocol)) throw refuse("The webhook is not a web address.");
  if (url.username || url.password) throw refuse("A webhook's address cannot hold a user name or password.");
  const port = url.port || (url.protocol === "https:" ? "443" : "80");
  const trusted = policy.allowedHosts.some((host) =>
    [url.hostname, `${url.hostname}:${port}`].includes(host.toLowerCase()),
  );
  if (!trusted && url.protocol !== "https:") throw refuse("A webhook must use HTTPS.");

  const hostname = url.hostname.replace(/^\[|\]$/g, "");
  const addresses = ipaddr.isValid(hostname) ? [hostname] : await policy.resolveHost(hostname).catch(() => []);
  const address = addresses.find((candidate) => ipaddr.IPv4.isValid(candidate)) ?? addresses[0];
  // One answer for both, so that it does not tell which private names exist.
  if (address === undefined || !(trusted || addresses.every(isPublicAddress))) {
    throw refuse("The webhook's host does not lead to a public address.");
  }
  return { url, address };
}
