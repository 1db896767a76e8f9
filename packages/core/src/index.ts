export * from './errors';
export * from './schedule/scheduler';
export * from './store/limits';
export * from './travel/geo';
export type { Origin, Place, PlaceSearch } from './travel/place';
