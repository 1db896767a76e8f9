import { Refusal } from '../errors';
import { DAY } from '../time/clock';
import { NewerFormat, decodeRecords, encodeRecords } from './format';
import { LIMITS } from './limits';
import { NO_RECORDS, type Records } from './records';

export const RECORDS_KEY = 'route-alarm/records';
export const SET_ASIDE_KEY = 'route-alarm/unreadable';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<unknown>;
  removeItem(key: string): Promise<unknown>;
}

function isOversized(text: string): boolean {
  // A UTF-16 unit is at most three bytes, which spares most stores the encoding.
  return (
    text.length * 3 > LIMITS.storedBytes &&
    new TextEncoder().encode(text).length > LIMITS.storedBytes
  );
}

async function orRefuse(write: () => Promise<unknown>): Promise<void> {
  try {
    await write();
  } catch (cause) {
    throw new Refusal(
      'write-failed',
      'That could not be saved, so nothing changed. Free some storage and try again.',
      { cause },
    );
  }
}

/** Keeps the records in one stored value, so that a write lands whole or not at all. */
export class RecordStore {
  private readonly storage: KeyValueStorage;
  private text: string | null = null;
  private records = NO_RECORDS;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Asks the storage every time, since another browser tab may have written to it. */
  async read(): Promise<Records> {
    try {
      const text = await this.storage.getItem(RECORDS_KEY);
      if (text !== this.text) {
        this.records = text === null ? NO_RECORDS : decodeRecords(text);
        this.text = text;
      }
      return this.records;
    } catch (cause) {
      const message =
        cause instanceof NewerFormat
          ? 'Your alarms were saved by a newer version of the app. Update it to open them.'
          : 'Your saved alarms could not be read.';
      throw new Refusal('unreadable', message, { cause });
    }
  }

  /** Resolves to the records as stored, which may have lost their history to stay readable. */
  async write(records: Records, now: number): Promise<Records> {
    let text = encodeRecords(records);
    if (isOversized(text)) {
      const alarms = records.alarms.filter(({ arrivalAt }) => arrivalAt > now - 2 * DAY);
      records = { ...records, alarms };
      text = encodeRecords(records);
    }
    if (isOversized(text)) {
      throw new Refusal('limit', 'The app is full. Delete some alarms or checklist items first.');
    }
    if (text !== this.text) await orRefuse(() => this.storage.setItem(RECORDS_KEY, text));
    this.text = text;
    this.records = records;
    return records;
  }

  /** Keeps records in memory in place of the stored ones, until a write gets through. */
  hold(records: Records): void {
    this.records = records;
  }

  /** Moves an unreadable value out of the way, keeping its bytes if the storage gives them up. */
  async setAside(): Promise<void> {
    const unreadable = await this.storage.getItem(RECORDS_KEY).catch(() => null);
    if (unreadable !== null) await orRefuse(() => this.storage.setItem(SET_ASIDE_KEY, unreadable));
    await orRefuse(() => this.storage.removeItem(RECORDS_KEY));
  }
}
