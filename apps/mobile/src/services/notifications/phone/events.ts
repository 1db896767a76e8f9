import * as Notifications from 'expo-notifications';
import type { RingListener, TapListener } from '../listeners';
import { remindersIn } from './request';
import { LEFT_ACTION } from './setUp';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const tapKey = ({ notification, actionIdentifier }: Notifications.NotificationResponse): string =>
  [notification.request.identifier, notification.date, actionIdentifier].join();

export function onReminderTap(listener: TapListener): () => void {
  function deliver({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
    // The library keeps every tap as the last response, which a later listener would get again.
    Notifications.clearLastNotificationResponse();
    const [reminder] = remindersIn([notification.request]);
    if (reminder) listener({ alarmId: reminder.alarmId, left: actionIdentifier === LEFT_ACTION });
  }

  // The cold-start tap can also be on its way as an event.
  let coldStartKey: string | undefined;
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    if (tapKey(response) === coldStartKey) Notifications.clearLastNotificationResponse();
    else deliver(response);
    coldStartKey = undefined;
  });
  const coldStart = Notifications.getLastNotificationResponse();
  if (coldStart) {
    coldStartKey = tapKey(coldStart);
    deliver(coldStart);
  }
  return () => subscription.remove();
}

export function onReminderRing(listener: RingListener): () => void {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
    for (const reminder of remindersIn([request])) listener(reminder);
  });
  return () => subscription.remove();
}
