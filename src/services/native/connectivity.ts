import NetInfo from '@react-native-community/netinfo';
import type { AppLifecycle, Connectivity } from '../device';
import { createOnlineState } from './onlineState';

const OFFLINE_PROBE_INTERVAL_MS = 2_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const PROBE_TIMEOUT_MS = 10_000;

/** Online means that our server answers. NetInfo also probes on every network change. */
export function createConnectivity(
  serverUrl: string,
  lifecycle: AppLifecycle,
): Connectivity {
  const { setOnline, onChange } = createOnlineState();

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    async reachabilityTest(response) {
      // A captive portal also answers 200, but without this header.
      const isOurServer = response.headers.has('X-Server-Time');
      // Android's own verdict can overwrite NetInfo's state, and NetInfo then
      // emits nothing for a probe whose result equals the previous one.
      setOnline(isOurServer);
      return isOurServer;
    },
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') {
      setOnline(isInternetReachable);
    }
  });
  // A suspended app receives no network events.
  lifecycle.onChange(isForeground => {
    if (isForeground) {
      NetInfo.refresh();
    }
  });

  return { onChange };
}

/** Starts a probe now. Resolves with whether the phone has a network, before the probe ends. */
export async function refreshConnectivity(): Promise<boolean> {
  const { isConnected } = await NetInfo.refresh();
  return isConnected !== false;
}
