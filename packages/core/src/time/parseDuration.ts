const TYPED_LENGTH =
  /^(?:(\d+(?:[.,]\d{1,2})?) ?(?:h|hrs?|hours?)\.?|(\d+):(?=[0-5]\d$))? ?(?:(\d+) ?(?:m|mins?|minutes?)?\.?)?$/;

/** Reads "45", "45 min", "1h 30", "1.5 hours" or "1:30" as minutes. NaN if it is none of these. */
export function parseDuration(typed: string): number {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  const [whole, spelledHours, colonHours, minutes = '0'] = TYPED_LENGTH.exec(text) ?? [];
  if (!whole) return NaN;
  const hours = Number((spelledHours ?? colonHours ?? '0').replace(',', '.'));
  return Math.round(hours * 60) + Number(minutes);
}
