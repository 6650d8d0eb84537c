import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../../../types/device';

/** Online means that our own server answers. No other host is asked. */
export function createOnlineWatcher(serverUrl: string): Device['watchOnline'] {
  // Before anything subscribes, since configuring drops the listeners.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/v1/health`,
    // A failing server is within reach, and gets the retry banner in place of the offline one.
    reachabilityTest: ({ status }) => Promise.resolve(status === 200 || status >= 500),
    // Android's own verdict calls an office network without internet offline.
    useNativeReachability: false,
  });

  return (listener) => {
    let wasOnline = true;
    listener(wasOnline);

    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const online = isConnected !== false && isInternetReachable !== false;
      if (online === wasOnline) return;
      wasOnline = online;
      listener(online);
    });
  };
}
