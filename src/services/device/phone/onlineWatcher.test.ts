import NetInfo from '@react-native-community/netinfo';
import { createOnlineWatcher } from './onlineWatcher';

test('probes our own server, and counts a failing one as within reach', async () => {
  createOnlineWatcher('https://docketwell.example');
  const [settings] = NetInfo.configure.mock.calls[0];

  expect(settings).toMatchObject({
    reachabilityUrl: 'https://docketwell.example/api/v1/health',
    useNativeReachability: false,
  });
  const verdicts = await Promise.all([200, 503, 403].map((status) => settings.reachabilityTest({ status })));
  expect(verdicts).toEqual([true, true, false]);
});

test('reports at once and at each change, with unknown as online', () => {
  const seen = [];
  createOnlineWatcher('https://docketwell.example')((online) => seen.push(online));
  const [emit] = NetInfo.addEventListener.mock.calls[0];

  emit({ isConnected: null, isInternetReachable: null });
  expect(seen).toEqual([true]);
  emit({ isConnected: true, isInternetReachable: false });
  emit({ isConnected: true, isInternetReachable: null });
  emit({ isConnected: true, isInternetReachable: true });
  emit({ isConnected: false, isInternetReachable: null });
  expect(seen).toEqual([true, false, true, false]);
});
