import type { Point } from '@route-alarm/core';
import type { EntryKind } from '../../src/list/format';
import { foldWords } from '../../src/text/words';

export interface Entry extends Point {
  kind: EntryKind;
  name: string;
  otherNames: string[];
  codes: string[];
  rank: number;
  /** What it lies in. Only a country has none. */
  parent?: Entry;
  /** Set on an area such as "near Chatham", which is shown but never found. */
  isHint?: boolean;
}

export function keyOf(name: string): string {
  return foldWords(name).join(' ');
}

export function lineage(entry: Entry | undefined): Entry[] {
  return entry ? [entry, ...lineage(entry.parent)] : [];
}
