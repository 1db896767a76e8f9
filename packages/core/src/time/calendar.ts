import dayjs from 'dayjs';
import { DAY, formatClock, twoDigits } from './clock';

// A date is "YYYY-MM-DD" and belongs to no zone, so dates are counted in UTC, where every day has
// 24 hours. They sort as text.

export function dateOf(instant: number): string {
  const local = dayjs(instant);
  return `${local.year()}-${twoDigits(local.month() + 1)}-${twoDigits(local.date())}`;
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

/**
 * The instant of a date and "HH:mm" in the present zone. A time that a clock change skips moves
 * forward, and a repeated time takes the first.
 */
export function instantAt(date: string, time: string): number {
  return dayjs(`${date} ${time}`).valueOf();
}

/** The same wall time, some days on. */
export function daysLater(instant: number, days: number): number {
  return instantAt(addDays(dateOf(instant), days), formatClock(instant));
}

/** Today if the time is still ahead, however closely: a near time must not roll to tomorrow. */
export function nextDateFor(time: string, now: number): string {
  const today = dateOf(now);
  return instantAt(today, time) > now ? today : addDays(today, 1);
}

/** "Wed 6 Jan", with the year when it is not this one. */
export function formatDate(date: string, today: string): string {
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return dayjs(date).format(sameYear ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** As `formatDate`, led by "Today" or "Tomorrow" where that is so. */
export function formatDay(date: string, today: string): string {
  const written = formatDate(date, today);
  if (date === today) return `Today, ${written}`;
  return date === addDays(today, 1) ? `Tomorrow, ${written}` : written;
}

export interface Month {
  title: string;
  /** Rows of seven from Monday, with null outside the month. */
  weeks: (string | null)[][];
}

export function monthAround(date: string, monthsOn: number): Month {
  const first = dayjs(date).date(1).add(monthsOn, 'month');
  const firstDate = first.format('YYYY-MM-DD');
  const blanks = (first.day() + 6) % 7;
  const length = first.daysInMonth();
  const weeks = Array.from({ length: Math.ceil((blanks + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => {
      const offset = week * 7 + day - blanks;
      return offset >= 0 && offset < length ? addDays(firstDate, offset) : null;
    }),
  );
  return { title: first.format('MMMM YYYY'), weeks };
}
