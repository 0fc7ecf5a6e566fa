import { expect, it } from "vitest";
import { getClientNetwork } from "./getClientNetwork";

it("ignores every X-Forwarded-For entry except the last", () => {
  expect(getClientNetwork("198.51.100.7, 192.0.2.1")).toBe("192.0.2.1");
});

it("returns one shared key for requests without the header", () => {
  expect(getClientNetwork(undefined)).toBe("unknown");
});

it.each([
  ["2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"],
  ["2001:db8:1:2::9", "2001:db8:1:2::/64"],
  ["2001:db8::3:4:5:6", "2001:db8:0:0::/64"],
])("groups the IPv6 address %s as %s", (address, expectedNetwork) => {
  expect(getClientNetwork(address)).toBe(expectedNetwork);
});
