import { device, launch, pendingFor, phone, press, runOn, saveAlarm, screen, settle } from './app';
import { createChannels } from '@/services/notifications/phone/channels';
import { AndroidImportance } from '../fakes/expoNotifications';

const MUTED = 'A muted iPhone only vibrates';
const banner = () => screen.queryByText(/^Alarms (will not|may)/);

/** The user changes something in the system settings and comes back. */
async function inSettings(change) {
  await settle(() => device.setAppState('background'));
  change();
  await settle(() => device.setAppState('active'));
}

it.each([
  ['ios', 'app settings'],
  ['android', 'android.settings.APP_NOTIFICATION_SETTINGS app.test'],
])('on %s, links to settings and sets the drafts on return', async (os, page) => {
  runOn(os);
  phone.permission = 'denied';
  const alarm = await saveAlarm();
  await launch();
  expect(banner()).toHaveTextContent('Alarms will not ring');
  expect(screen.getByText('Draft')).toBeOnTheScreen();

  await press('Open settings');
  expect(device.opened).toEqual([page]);
  expect(phone.pending).toEqual([]);

  await inSettings(() => (phone.permission = 'granted'));
  expect(banner()).toBeNull();
  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  expect(pendingFor(alarm)).toHaveLength(5);
});

it('prompts from the banner while the phone still allows a prompt', async () => {
  phone.permission = 'unasked';
  const alarm = await saveAlarm();
  await launch();
  await press('Allow notifications');
  expect(banner()).toBeNull();
  expect(device.opened).toEqual([]);
  expect(pendingFor(alarm)).toHaveLength(5);
});

it('warns an iPhone whose sounds are off, until they are on again', async () => {
  await saveAlarm();
  await launch();
  await inSettings(() => (phone.allowsSound = false));
  expect(banner()).toHaveTextContent('Alarms will not sound');
  await press('Open settings');
  expect(device.opened).toEqual(['app settings']);
  await inSettings(() => (phone.allowsSound = true));
  expect(banner()).toBeNull();
});

it('tells an iPhone about the mute switch with the first alarm, and once', async () => {
  await launch();
  expect(screen.queryByText(MUTED)).toBeNull();
  await settle(saveAlarm);
  expect(screen.getByText(MUTED)).toBeOnTheScreen();
  await press('Got it');
  expect(screen.queryByText(MUTED)).toBeNull();
  await launch();
  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  expect(screen.queryByText(MUTED)).toBeNull();
});

describe('on Android', () => {
  beforeEach(async () => {
    runOn('android');
    // The adapter makes them once a process, which here may have been as an iPhone.
    await createChannels();
    await saveAlarm();
    await launch();
  });

  it('shows no warning while all is allowed', () => {
    expect(screen.getByText('Set')).toBeOnTheScreen();
    expect([banner(), screen.queryByText(MUTED)]).toEqual([null, null]);
  });

  it('warns of inexact alarms, and re-arms once they are allowed', async () => {
    await inSettings(() => (phone.exactAlarms = false));
    expect(banner()).toHaveTextContent('Alarms may ring late');
    const inexact = phone.pending;
    await press('Open settings');
    expect(banner()).toBeNull();
    expect(phone.pending.filter((request) => !inexact.includes(request))).toHaveLength(5);
  });

  it.each([
    ['blocked', AndroidImportance.NONE, 'Alarms will not ring'],
    ['silenced', AndroidImportance.LOW, 'Alarms will not sound'],
  ])('warns of a %s channel and opens that channel', async (_, importance, title) => {
    const channel = phone.channels.find(({ name }) => name === 'Wake-up');
    await inSettings(() => (channel.importance = importance));
    expect(banner()).toHaveTextContent(title);
    await press('Open settings');
    expect(device.opened).toEqual([
      `android.settings.CHANNEL_NOTIFICATION_SETTINGS app.test ${channel.id}`,
    ]);
    await inSettings(() => (channel.importance = AndroidImportance.HIGH));
    expect(banner()).toBeNull();
  });
});
