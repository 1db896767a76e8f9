import fc from 'fast-check';
import { ACTIONS } from './actions';

/** Both hemispheres, half-hour changes, changes at midnight, and both sides of the date line. */
export const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/St_Johns',
  'America/Santiago',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const oneOf = (...options) =>
  fc.oneof(...options.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const weighted = (weights) =>
  oneOf(...Object.entries(weights).map(([name, weight]) => [weight, fc.constant(name)]));

const route = fc.record({
  travelMinutes: oneOf([12, between(0, 90)], [1, between(90, 1440)]),
  transfers: between(0, 4),
  distanceKm: fc.constantFrom(2, 20, 20.1, 80),
});

const form = fc.record({
  mode: fc.constantFrom('transit', 'drive'),
  prepMinutes: oneOf([3, between(0, 45)], [1, between(0, 180)]),
  slowMode: fc.boolean(),
  ownTravelMinutes: oneOf([5, fc.constant(undefined)], [1, between(1, 720)]),
});

/** In minutes from now, or from the next reminder. */
const gap = oneOf(
  [6, fc.record({ minutes: between(0, 20) })],
  [10, fc.record({ minutes: between(-25, 45), fromNextRing: fc.constant(true) })],
  [12, fc.record({ minutes: between(60, 1440) })],
  [5, fc.record({ minutes: between(1440, 5 * 1440) })],
  [1, fc.record({ minutes: oneOf([3, between(7 * 1440, 21 * 1440)], [1, between(0, 70 * 1440)]) })],
);

const event = fc.record({
  gap,
  kind: weighted({
    ...Object.fromEntries(Object.keys(ACTIONS).map((name) => [name, 3])),
    newAlarm: 9,
    leave: 6,
    convert: 1,
    open: 10,
    launch: 6,
    traffic: 8,
    fly: 3,
    forceStop: 1,
    permission: 1,
    routesFail: 1,
    diskFull: 1,
  }),
  choice: between(0, 999),
  flag: fc.boolean(),
  keepsForm: fc.boolean(),
  /** Mornings, the small hours in which clocks change, and any time at all. */
  minute: oneOf(
    [2, fc.constantFrom(540, 510, 0, 30, 90, 150, 1410)],
    [2, between(420, 660)],
    [1, between(0, 1439)],
  ),
  daysOn: oneOf([4, between(0, 8)], [1, between(0, 70)]),
  days: oneOf(
    [1, fc.constant([1, 2, 3, 4, 5])],
    [1, fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })],
  ),
  form,
  route,
});

/** One user's life with the app, from the day they install it. */
export const story = fc.record({
  zone: fc.constantFrom(...ZONES),
  startDay: between(0, 3 * 365),
  phone: oneOf(
    [2, fc.record({ platform: fc.constant('ios') })],
    [2, fc.record({ platform: fc.constant('android'), lagMinutes: fc.constantFrom(0, 0, 3, 9) })],
    [1, fc.record({ platform: fc.constant('ios'), room: between(5, 63) })],
  ),
  events: fc.array(fc.noShrink(event), { maxLength: 200, size: 'max' }),
});
