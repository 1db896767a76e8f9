import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readSource(path: string): Buffer {
  return readFileSync(join(__dirname, '../../sources/node_modules', path));
}

export function readJson<T>(path: string): T {
  return JSON.parse(readSource(path).toString()) as T;
}

export function readLines(path: string): string[] {
  return readSource(path).toString().split('\n').filter(Boolean);
}
