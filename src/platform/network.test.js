import NetInfo from '@react-native-community/netinfo';

import { setAppState } from '../../test/appState';
import { network } from './network';

const SERVER_URL = 'https://scrum.example.com';

beforeEach(() => jest.clearAllMocks());

it('points the reachability probe at the server before adding a listener', () => {
  network.subscribe(SERVER_URL, () => {});

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${SERVER_URL}/health`,
      useNativeReachability: false,
    })
  );
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0]
  );
});

it.each([
  ['no network', { isConnected: false }, false],
  ['a network without internet access', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown state', { isConnected: null }, true],
])('reports the connection for %s', (description, state, expected) => {
  const onChange = jest.fn();
  network.subscribe(SERVER_URL, onChange);

  NetInfo.addEventListener.mock.calls[0][0](state);

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('reads the connection again on returning to the foreground', async () => {
  network.subscribe(SERVER_URL, () => {});

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
