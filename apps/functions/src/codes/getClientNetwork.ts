import { isIPv6 } from "node:net";

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the key of the per-IP limit: an IPv4 address, or the /64 prefix that one IPv6 subscriber controls. Google's
 * front end appends the caller's address to X-Forwarded-For; the caller can forge every earlier entry.
 */
export function getClientNetwork(forwardedForHeader: string | undefined): string {
  const address = forwardedForHeader?.split(",").at(-1)?.trim() ?? "unknown";
  if (!isIPv6(address)) return address;

  const [leadingGroups = [], trailingGroups = []] = address.split("::").map((part) => part.split(":").filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill("0");
  const prefixGroups = [...leadingGroups, ...zeroGroups, ...trailingGroups].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${prefixGroups.join(":")}::/64`;
}
