import {
  DAY,
  MINUTE,
  dateText,
  dayOf,
  instantOf,
  minuteOf,
  ringsFor,
  timesFor,
  weekdayOf,
} from './paper';

// What the user has asked for, and so what ought to ring. It imports nothing from the app.

const firstRing = ({ late, wake }) => (late?.index === 1 ? late.at : wake);
const lastRing = ({ late, depart }) => Math.max(depart, late?.at ?? 0);
const sameRoute = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The items of both maps are replaced and never changed, so a copy is cheap. */
export class Model {
  now = 0;
  routines = new Map();
  trips = new Map();

  copy() {
    const maps = { routines: new Map(this.routines), trips: new Map(this.trips) };
    return Object.assign(new Model(), this, maps);
  }

  change(trip, changes) {
    this.trips.set(trip.id, { ...trip, ...changes });
  }

  stateOf(trip) {
    if (trip.off || trip.deleted) return 'cancelled';
    if (trip.left) return 'departed';
    if (this.now >= lastRing(trip) + 30 * MINUTE) return 'missed';
    return this.now >= firstRing(trip) ? 'active' : 'scheduled';
  }

  isLive(trip) {
    return ['scheduled', 'active'].includes(this.stateOf(trip));
  }

  /** A day off can still be taken back. */
  isOpen(trip) {
    return trip.off || this.isLive(trip);
  }

  openTrips() {
    return [...this.trips.values()].filter((trip) => this.isOpen(trip));
  }

  runs({ enabled, days, skipped, resumes = 0 }, day) {
    return enabled && days.includes(weekdayOf(day)) && !skipped.includes(day) && day >= resumes;
  }

  /** Routine days that have no trip yet and arrive within so many days. */
  comingDays(within, routines = this.routines.values()) {
    const today = dayOf(this.now);
    const horizon = instantOf(today + within, minuteOf(this.now));
    const coming = [];
    for (const routine of routines) {
      const { id, form, route, minute } = routine;
      const made = [...this.trips.values()].filter((trip) => trip.routineId === id);
      for (let day = today; day <= today + within; day++) {
        if (!this.runs(routine, day) || made.some((trip) => trip.day === day)) continue;
        const times = timesFor(instantOf(day, minute), route, form);
        if (times.depart <= this.now || times.arrival > horizon) continue;
        coming.push({ id: `${id}@${dateText(day)}`, routineId: id, day, form, route, ...times });
      }
    }
    return coming;
  }

  /** The user is not told of this move, so what it would skip rings at the next minute. */
  moveQuietly(trip, times) {
    const at = (Math.floor(this.now / MINUTE) + 1) * MINUTE;
    let { late } = trip;
    if (times.wake > this.now) late = undefined;
    else if (firstRing(trip) > this.now) late = { index: 1, at };
    else if (times.depart <= this.now && lastRing(trip) > this.now) late = { index: 5, at };
    else if (times.depart > this.now && late?.index === 5) late = undefined;
    this.change(trip, { ...times, late });
  }

  /** Follows the clock, the zone and the routines. */
  settle() {
    for (const trip of this.trips.values()) {
      const over = this.now - lastRing(trip) - 30 * MINUTE;
      if (over >= (trip.off ? 0 : 30 * DAY)) this.trips.delete(trip.id);
    }
    for (const trip of this.openTrips().filter(({ routineId }) => routineId)) {
      const routine = this.routines.get(trip.routineId);
      const arrival = routine && instantOf(trip.day, trip.ownMinute ?? routine.minute);
      if (!routine || (arrival !== trip.arrival && arrival <= this.now)) {
        this.trips.delete(trip.id);
        continue;
      }
      const kept = { ...trip, off: !this.runs(routine, trip.day) };
      if (arrival === trip.arrival) this.change(kept, {});
      else this.moveQuietly(kept, timesFor(arrival, trip.route, trip.form));
    }
    for (const trip of this.comingDays(7)) this.trips.set(trip.id, trip);
  }

  /** `routeFor` gives nothing while routes fail. */
  recompute(routeFor) {
    const latest = ({ form, route }) => (!form.ownTravelMinutes && routeFor(form)) || route;
    for (const routine of this.routines.values()) {
      this.routines.set(routine.id, { ...routine, route: latest(routine) });
    }
    for (const trip of this.openTrips()) {
      const route = latest(trip);
      if (sameRoute(route, trip.route)) continue;
      const times = timesFor(trip.arrival, route, trip.form);
      const putsOffActive = firstRing(trip) <= this.now && times.depart > trip.depart;
      if (!putsOffActive) this.moveQuietly({ ...trip, route }, times);
    }
  }

  /** Everything that the phone should now hold. `undelivered` is due, but has yet to ring. */
  expected(undelivered, room) {
    const byWake = (a, b) => a.wake - b.wake || (a.id < b.id ? -1 : 1);
    const ahead = (trip) =>
      ringsFor(trip)
        .filter(({ at }) => at > this.now)
        .map(({ index, at, tone }) => ({ id: trip.id, index, at, tone, backup: false }));
    const owed = undelivered.filter(
      ({ id }) => this.trips.has(id) && this.stateOf(this.trips.get(id)) === 'active',
    );
    const waiting = [...this.trips.values()]
      .filter((trip) => this.isLive(trip) && lastRing(trip) > this.now)
      .sort(byWake);

    const sets = [];
    let slots = 64 - owed.length;
    while (sets.length < 12 && waiting.length > 0 && ahead(waiting[0]).length <= slots) {
      sets.push(ahead(waiting.shift()));
      slots -= sets.at(-1).length;
    }
    const horizon = instantOf(dayOf(this.now) + 56, minuteOf(this.now));
    const backups = [...waiting, ...this.comingDays(56)]
      .filter((trip) => firstRing(trip) > this.now && trip.arrival <= horizon)
      .sort(byWake)
      .slice(0, slots)
      .map((trip) => [
        { id: trip.id, index: 1, at: firstRing(trip), tone: 'gentle', backup: true },
      ]);

    const wanted = [...sets, ...backups];
    const isSetAnew = ({ id, index }) =>
      wanted.some((set) => set.some((ring) => ring.id === id && ring.index === index));
    const held = owed.filter((ring) => !isSetAnew(ring));
    for (const set of wanted) {
      if (held.length + set.length > room) break;
      held.push(...set);
    }
    return held;
  }
}
