import * as v from 'valibot';

type RefusalCode =
  | 'invalid'
  | 'too-soon'
  | 'limit'
  | 'gone'
  | 'no-route'
  | 'needs-own-minutes'
  | 'write-failed'
  | 'unreadable';

/** An error whose message is written for the user. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'Refusal';
    this.code = code;
  }
}

/** The cleaned input, or a refusal with the first thing that is wrong with it. */
export function accept<T>(schema: v.GenericSchema<unknown, T>, input: unknown): T {
  const result = v.safeParse(schema, input);
  if (!result.success) throw new Refusal('invalid', result.issues[0].message);
  return result.output;
}

export function wholeNumber(min: number, max: number, message: string): v.GenericSchema<number> {
  return v.pipe(
    v.number(message),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
}
