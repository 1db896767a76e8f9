import stored from './storeVersion1.json';
import { World, at, timesOf } from './support/world';

// Phones hold stores like this one. Never edit it: a later format must go on opening it.

async function openStored() {
  setZone('America/New_York');
  const world = new World(at('03-08 07:20'));
  world.stored = JSON.stringify(stored);
  world.route.travelMinutes = 57;
  await world.launch();
  return world;
}

test('a version 1 store opens whole', async () => {
  const { trips, alarms, routines, favorites, settings, soundCheckAt } = stored;
  const withTrip = (record) => ({ ...record, trip: trips[record.trip] });
  const world = await openStored();
  expect(world.snapshot.records).toMatchObject({
    alarms: alarms.map(withTrip),
    routines: routines.map(withTrip),
    favorites,
    settings,
    soundCheckAt,
  });
});

test('a version 1 store rings as it did', async () => {
  const world = await openStored();
  const day = (date, ...times) => times.map((time) => `${date} ${time}`);
  const usual = ['07:09', '07:29', '07:34', '07:44', '07:49'];
  expect(timesOf(world.wait('03-22 00:00'))).toEqual([
    ...day('03-08', '07:20', '07:21', ...usual.slice(1)),
    ...day('03-09', '08:09', '08:29', '08:34', '08:44', '08:49'),
    ...day('03-11', ...usual, '16:31', '16:51', '16:56', '17:06', '17:11'),
    ...day('03-12', ...usual),
    ...['03-15', '03-16', '03-18', '03-19'].map((date) => `${date} 07:09`),
    '03-20 07:20',
  ]);
});
