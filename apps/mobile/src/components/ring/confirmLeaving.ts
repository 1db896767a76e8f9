import * as Haptics from 'expo-haptics';
import { agenda } from '@/services/agenda';
import { logError } from '@/services/usageLog';
import { attempt } from '../feedback';

/** "I've left", from the screen or from the notification's button. */
export function confirmLeaving(alarmId: string): Promise<void> {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logError);
  return attempt('mark-left', () => agenda.markLeft(alarmId));
}
