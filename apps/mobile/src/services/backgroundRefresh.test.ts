import { registerTaskAsync } from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';
import { defineBackgroundRefresh, registerBackgroundRefresh } from './backgroundRefresh';
import { logError } from './usageLog';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-fetch', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundFetchResult: { NewData: 'new data', Failed: 'failed' },
}));
jest.mock('./usageLog', () => ({ logError: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it('tells the system how each refresh went', async () => {
  defineBackgroundRefresh(jest.fn().mockRejectedValueOnce(new Error('unreadable')));
  const [, task] = defineTask.mock.calls[0];
  expect([await task(), await task()]).toEqual(['failed', 'new data']);
});

it('registers that task to outlast the app and a restart, and only logs a refusal', async () => {
  const refusal = new Error('restricted');
  registerTaskAsync.mockRejectedValue(refusal);
  defineBackgroundRefresh(jest.fn());
  await registerBackgroundRefresh();
  expect(registerTaskAsync).toHaveBeenCalledWith(
    defineTask.mock.calls[0][0],
    expect.objectContaining({ stopOnTerminate: false, startOnBoot: true }),
  );
  expect(logError).toHaveBeenCalledWith(refusal);
});
