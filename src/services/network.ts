import { API_URL } from "@config/addresses";
import NetInfo from "@react-native-community/netinfo";

export function watchNetwork(onChange: (isOnline: boolean) => void): void {
  // This comes before any other NetInfo call: left to itself, NetInfo pings Google.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async (response) => response.status === 204,
  });
  // Null means "not known yet", which must not block a reservation.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}
