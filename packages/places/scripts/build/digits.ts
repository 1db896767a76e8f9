import { BASE, ZERO, type Field } from '../../src/list/format';

export function digitsOf(value: number, [, length]: Field): string {
  const whole = Math.round(value);
  if (!(whole >= 0 && whole < BASE ** length)) {
    throw new RangeError(`${value} does not fit in ${length} digits.`);
  }
  return Array.from({ length }, (_, at) =>
    String.fromCharCode(ZERO + (Math.floor(whole / BASE ** (length - 1 - at)) % BASE)),
  ).join('');
}
