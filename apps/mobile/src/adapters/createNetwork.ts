import { configure, fetch as fetchNetworkState } from "@react-native-community/netinfo";
import type { Network } from "@/services/deviceServices";

export function createNetwork(): Network {
  // Without this, NetInfo on iOS requests a Google address every minute.
  configure({ reachabilityShouldRun: () => false });
  return { isOffline: async () => (await fetchNetworkState()).isConnected === false };
}
