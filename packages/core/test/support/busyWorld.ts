import { HOUR } from '../../src';
import { COMMUTE, EVERY_DAY, OFFICE, World, at } from './world';

/** A user with daily routines and a one-off every five hours, each to a place of its own. */
export async function busyWorld({ routines, alarms, favorites = 0, checklist }) {
  const world = new World(at('03-07 12:00'));
  const agenda = await world.launch();
  const placeFor = (name) => ({ ...OFFICE, id: name, name, address: `1 ${name} Street, New York` });
  for (let number = 0; number < favorites; number++) {
    await agenda.addFavorite(placeFor(`Favorite ${number}`));
  }
  for (let number = 0; number < routines; number++) {
    await agenda.saveRoutine({
      ...COMMUTE,
      checklist,
      place: placeFor(`Routine ${number}`),
      arrivalTime: `${6 + (number % 15)}:${number < 15 ? '00' : '30'}`,
      days: EVERY_DAY,
    });
  }
  for (let number = 0; number < alarms; number++) {
    await agenda.saveAlarm({
      ...COMMUTE,
      checklist,
      place: placeFor(`Alarm ${number}`),
      arrivalAt: at('03-08 09:00') + number * 5 * HOUR,
    });
  }
  return world;
}
