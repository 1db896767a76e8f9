export type RefusalCode =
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
