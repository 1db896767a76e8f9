import NetInfo from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';
import { useOffline, watchNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('is offline only when netinfo is sure, and probes no host', async () => {
  watchNetwork();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);

  const [report] = NetInfo.addEventListener.mock.calls[0];
  const { result } = await renderHook(useOffline);
  const seen = [];
  for (const isConnected of [null, false, true]) {
    await act(() => report({ isConnected }));
    seen.push(result.current);
  }
  expect(seen).toEqual([false, true, false]);
});
