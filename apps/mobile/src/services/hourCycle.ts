import { getCalendars } from 'expo-localization';

export function usesHour12(): boolean {
  return getCalendars()[0].uses24hourClock === false;
}
