import type { Point } from '@route-alarm/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** The items within a distance of a point, nearest first. */
export type Nearby<T> = (point: Point, km: number, most?: number) => T[];

export function indexByPoint<T extends Point>(items: T[]): Nearby<T> {
  const index = new KDBush(items.length);
  for (const { lng, lat } of items) index.add(lng, lat);
  index.finish();
  return ({ lng, lat }, km, most = Infinity) =>
    around(index, lng, lat, most, km).map((at) => items[at]!);
}
