import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { logError } from '../../usageLog';
import { createChannels } from './channels';

export const TRIP_CATEGORY = 'trip';
export const LEFT_ACTION = 'left';

let ready: Promise<void> | undefined;

async function register(): Promise<void> {
  if (Platform.OS === 'android') await createChannels();
  await Notifications.setNotificationCategoryAsync(TRIP_CATEGORY, [
    // An action reaches a killed app only by opening it.
    { identifier: LEFT_ACTION, buttonTitle: "I've left", options: { opensAppToForeground: true } },
  ]);
}

/** Makes the channels and the button, once. A reminder rings without them, so it never rejects. */
export function setUpOnce(): Promise<void> {
  ready ??= register().catch((error: unknown) => {
    ready = undefined;
    logError(error);
  });
  return ready;
}
