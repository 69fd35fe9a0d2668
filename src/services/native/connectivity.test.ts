import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.useFakeTimers();

// NetInfo reads its native module when it is first imported.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { createConnectivity } = require('./connectivity');

const serverResponse = new Response('', { headers: { 'x-server-time': '1' } });
const portalResponse = new Response('<html></html>');

async function observeConnectivity(networkState, response) {
  getCurrentState.mockResolvedValue(networkState);
  jest.spyOn(global, 'fetch').mockClear().mockResolvedValue(response);
  const states = [];
  const lifecycle = { onChange: jest.fn() };
  createConnectivity('https://placard.test', lifecycle).onChange(isOnline =>
    states.push(isOnline),
  );
  await jest.advanceTimersByTimeAsync(0);
  return states;
}

async function changeNetwork(networkState) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState);
  await jest.advanceTimersByTimeAsync(0);
}

it("probes only the server's health endpoint", async () => {
  await observeConnectivity({ isConnected: true }, serverResponse);

  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://placard.test/health/live']),
  );
});

it('reports a captive portal as offline', async () => {
  const states = await observeConnectivity(
    { isConnected: true },
    portalResponse,
  );

  expect(states).toEqual([false]);
});

it('keeps probing until the server answers', async () => {
  const states = await observeConnectivity(
    { isConnected: true },
    portalResponse,
  );
  await jest.runOnlyPendingTimersAsync();

  fetch.mockResolvedValue(serverResponse);
  await jest.runOnlyPendingTimersAsync();

  expect(states).toEqual([false, true]);
});

it('reports a reconnect without waiting for a timer', async () => {
  const states = await observeConnectivity(
    { isConnected: false },
    serverResponse,
  );

  await changeNetwork({ isConnected: true });

  expect(states).toEqual([false, true]);
});

it('is online when Android finds no internet but the server answers', async () => {
  const states = await observeConnectivity(
    { isConnected: true },
    serverResponse,
  );

  await changeNetwork({ isConnected: true, isInternetReachable: false });

  expect(states.at(-1)).toBe(true);
});
