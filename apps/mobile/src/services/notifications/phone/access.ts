import type { Hindrance } from '@route-alarm/core';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { hinderedChannels } from './channels';
import { setUpOnce } from './setUp';

const WORST_FIRST: Hindrance[] = ['unasked', 'permission', 'channel', 'exact-alarms', 'sound'];

/** Android's `granted` stays true when the app's notifications are off, so `status` decides. */
export function permissionHindrance({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Hindrance | undefined {
  if (status === 'granted') return undefined;
  return canAskAgain && !granted ? 'unasked' : 'permission';
}

export async function hindrances(): Promise<Hindrance[]> {
  const [permission, exactAlarms, channels] = await Promise.all([
    Notifications.getPermissionsAsync(),
    Notifications.getExactAlarmPermissionsAsync(),
    Platform.OS === 'android' ? hinderedChannels() : [],
  ]);
  const refusal = permissionHindrance(permission);
  const found = [
    refusal,
    ...channels.map(({ hindrance }) => hindrance),
    !exactAlarms.granted && 'exact-alarms',
    !refusal && permission.ios && !permission.ios.allowsSound && 'sound',
  ];
  return WORST_FIRST.filter((hindrance) => found.includes(hindrance));
}

export async function askToNotify(): Promise<void> {
  await setUpOnce();
  if (permissionHindrance(await Notifications.getPermissionsAsync()) !== 'unasked') return;
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function openAndroidSettings(hindrance: Hindrance): Promise<void> {
  const channel = (await hinderedChannels()).find((found) => found.hindrance === hindrance);
  const app = {
    key: 'android.provider.extra.APP_PACKAGE',
    value: Constants.expoConfig?.android?.package ?? '',
  };
  if (!channel) return Linking.sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [app]);
  return Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    app,
    { key: 'android.provider.extra.CHANNEL_ID', value: channel.id },
  ]);
}

export async function openFix(hindrance: Hindrance): Promise<void> {
  if (hindrance === 'unasked') await askToNotify();
  else if (hindrance === 'exact-alarms') await Notifications.requestExactAlarmPermissionsAsync();
  // Android 7 has neither of the two notification pages.
  else if (Platform.OS === 'android')
    await openAndroidSettings(hindrance).catch(() => Linking.openSettings());
  else await Linking.openSettings();
}
