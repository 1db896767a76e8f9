// expo-localization asks Intl without an hour, so in a browser it never learns the cycle.
const { hour12 = false } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

export function usesHour12(): boolean {
  return hour12;
}
