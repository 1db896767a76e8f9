import { Refusal } from '../errors';
import { formatWallTime } from './clock';

const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
]);
const TYPED_TIME =
  /^(\d{1,2}?)(?: ?[:.,h -]? ?(\d\d)(?::00)?)? ?(?:h|hrs|o['’]? ?clock)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** Reads a time as people type it, as "HH:mm". Without am or pm it is on the 24-hour clock. */
export function parseTime(typed: string): string {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  const named = NAMED_TIMES.get(text.replace(/^12 ?/, ''));
  if (named) return named;

  const [, hourText, minuteText = '0', half] = TYPED_TIME.exec(text) ?? [];
  if (hourText === undefined) {
    throw new Refusal('invalid', 'Type a time like 9:00, 9am or 21:00.');
  }
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23) throw new Refusal('invalid', 'Hours run from 0 to 23. Midnight is 0:00.');
  if (minute > 59) throw new Refusal('invalid', 'Minutes run from 00 to 59.');
  if ((half === 'a' && hour > 12) || (half === 'p' && hour === 0)) {
    throw new Refusal(
      'invalid',
      `Hour ${hour} is not ${half}m. Leave out “${half}m” or change it.`,
    );
  }
  return formatWallTime(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour, minute);
}
