import { Refusal } from '@route-alarm/core';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const KEY = 'route-alarm/usage';
let storage, log;
const settle = () => new Promise((resolve) => setTimeout(resolve));
const stored = () => settle().then(async () => JSON.parse(await storage.getItem(KEY)));
const names = async () => (await stored()).entries.map(({ name }) => name);

beforeEach(() => {
  jest.resetModules();
  storage = jest.requireMock('@react-native-async-storage/async-storage');
  log = jest.requireActual('./usageLog');
});

it("holds events in memory until the user's choice is known", async () => {
  log.logEvent('launch');
  expect(await stored()).toBeNull();
  await log.setLogging(true);
  expect(await names()).toEqual(['launch']);
});

it('keeps the last 500 entries under one install id', async () => {
  log.logEvent('first');
  await log.setLogging(true);
  const { installId } = await stored();
  const events = Array.from({ length: 500 }, (_, n) => `event-${n}`);
  events.forEach(log.logEvent);
  expect(await names()).toEqual(events);
  expect(await stored()).toMatchObject({ installId });
});

it("keeps an error's class and code, and no free text", async () => {
  await log.setLogging(true);
  log.logError(new Refusal('no-route', 'No route to Baker Street'));
  log.logError(Object.assign(new TypeError('at 51.52'), { code: '51.52,-0.15' }));
  log.logError('Baker Street');
  log.logError(undefined);
  expect(await names()).toEqual(['Refusal no-route', 'TypeError', 'unknown', 'unknown']);
  expect(await storage.getItem(KEY)).not.toMatch(/Baker|51\.52/);
});

it('erases the log on opting out, a write under way included, and then stays empty', async () => {
  await log.setLogging(true);
  let finishRead;
  storage.getItem.mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
  log.logEvent('under-way');
  await settle();
  log.logEvent('queued');
  const optingOut = log.setLogging(false);
  finishRead(null);
  await optingOut;
  log.logEvent('after');
  expect(await stored()).toBeNull();
  log.logEvent('still-off');
  await log.setLogging(true);
  expect(await stored()).toBeNull();
});

it('recovers from a damaged log and a failed write', async () => {
  await storage.setItem(KEY, '{"entries":');
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));
  log.logEvent('lost');
  await log.setLogging(true);
  log.logEvent('kept');
  expect(await names()).toEqual(['kept']);
});
