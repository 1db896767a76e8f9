// The arithmetic as one would do it on paper. It shares nothing with the code under test.

export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

const offsetAt = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE;
const wallOf = (instant) => instant + offsetAt(instant);

/** Days are numbered from 1 January 1970, a Thursday. */
export const dayOf = (instant) => Math.floor(wallOf(instant) / DAY);
export const minuteOf = (instant) => Math.floor((wallOf(instant) % DAY) / MINUTE);
export const isWeekday = (day) => ![0, 6].includes(weekdayOf(day));
export const weekdayOf = (day) => (day + 4) % 7;
const dateTexts = [];
export const dateText = (day) =>
  (dateTexts[day] ??= new Date(day * DAY).toISOString().slice(0, 10));
export const timeText = (minute) => new Date(minute * MINUTE).toISOString().slice(11, 16);

/** The offset from before a clock change takes a repeated time's first and moves a skipped one on. */
export function instantOf(day, minute) {
  const wall = day * DAY + minute * MINUTE;
  const [before, after] = [wall - DAY, wall + DAY].map((near) => wall - offsetAt(near));
  return wallOf(before) !== wall && wallOf(after) === wall ? after : before;
}

export function timesFor(arrival, route, { prepMinutes, slowMode }) {
  const extras = 5 + 3 * route.transfers + (route.distanceKm > 20 ? 5 : 0);
  const leaving = (buffer) => arrival - (route.travelMinutes + Math.min(30, buffer)) * MINUTE;
  const minute = minuteOf(leaving(extras));
  const rush =
    isWeekday(dayOf(leaving(extras))) &&
    ((minute >= 420 && minute <= 570) || (minute >= 1020 && minute <= 1170));
  const depart = leaving(extras + (rush ? Math.floor((route.travelMinutes + 9) / 10) : 0));
  const preparation = prepMinutes + (slowMode ? (prepMinutes + 1) >> 1 : 0);
  return { arrival, depart, wake: depart - preparation * MINUTE };
}

/** `late` is a first or last reminder that rings after its time, and silences those before it. */
export function ringsFor({ wake, depart, late }) {
  const preparation = (depart - wake) / MINUTE;
  const toneFor = (left) => (left <= 5 ? 'urgent' : left <= 15 ? 'firm' : 'gentle');
  const middle = [
    [2, preparation - (preparation >> 1)],
    [3, 15],
    [4, 5],
  ]
    .filter(([, left]) => left >= 2 && left <= preparation - 2)
    .filter(([index, left], _, all) =>
      all.every(([other, less]) => left - less !== 1 && !(left === less && other > index)),
    )
    .map(([index, left]) => ({ index, at: depart - left * MINUTE, tone: toneFor(left) }))
    .filter(({ at }) => !late || at >= late.at + 2 * MINUTE);
  return [
    { index: 1, at: late?.index === 1 ? late.at : wake, tone: 'gentle' },
    ...middle,
    { index: 5, at: late?.index === 5 ? late.at : depart, tone: 'urgent' },
  ].sort((a, b) => a.at - b.at);
}
