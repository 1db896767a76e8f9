import assert from 'node:assert/strict';
import { HOME, OFFICE, World } from '../support/world';
import { ACTIONS } from './actions';
import {
  asRing,
  assertListIsTrue,
  assertSameLines,
  assertSetThroughIsTrue,
  lineOf,
} from './checks';
import { Model } from './model';
import { DAY, MINUTE } from './paper';
import { ZONES } from './stories';

const FIRST_DAY = Date.UTC(2027, 0, 1, 12);

/** Plays one story on the app and on the model, and compares them at every step. */
export class Life {
  step = 0;
  model = new Model();
  /** The model as of the last write that got through. */
  written = new Model();
  /** What the model expects to ring, from now until the app next runs. */
  expected = [];
  /** The faults that are on, each with the number of steps that it has left. */
  faults = { permission: 0, routesFail: 0, diskFull: 0 };
  running = false;
  undo;
  world;
  story;
  setZone;
  count;

  constructor(story, setZone, count) {
    Object.assign(this, { story, setZone, count });
    const { platform, lagMinutes = 0, room = Infinity } = story.phone;
    setZone(story.zone);
    this.world = new World(FIRST_DAY + story.startDay * DAY, platform);
    this.world.routeTable.push({ ...this.world.route, mode: 'drive', transfers: 0 });
    Object.assign(this.world.phone, { lag: lagMinutes * MINUTE, room });
  }

  nextId = () => `id${this.world.ids + 1}`;

  input = ({ name, ...form }) => ({ ...form, origin: HOME, place: { ...OFFICE, name } });

  routeFor = ({ mode, ownTravelMinutes }) => {
    const row = this.world.routeTable.find((other) => other.mode === mode);
    if (this.faults.routesFail) {
      // The straight line from home to the office is under 20 km.
      return ownTravelMinutes && { travelMinutes: ownTravelMinutes, transfers: 0, distanceKm: 8 };
    }
    const { travelMinutes, transfers, distanceKm } = row;
    return { travelMinutes: ownTravelMinutes ?? travelMinutes, transfers, distanceKm };
  };

  async play() {
    for (const event of this.story.events) {
      this.step++;
      this.pass(event);
      await this.wearOffFaults();
      await this.happen(event);
      this.count(event.kind);
    }
    this.pass({ gap: { minutes: 1440 } });
  }

  pass({ gap, flag }) {
    const { phone } = this.world;
    const now = phone.now();
    const nextRing = Math.min(...this.expected.map(({ at }) => at).filter((at) => at > now));
    const from = gap.fromNextRing && nextRing < now + 3 * DAY ? nextRing : now - (now % MINUTE);
    const until = Math.max(now, from + (gap.minutes + (flag ? 0.5 : 0)) * MINUTE);
    const isDue = ({ at }) => at <= until - phone.lag;

    const rang = phone.advanceTo(until).map(asRing);
    const due = this.faults.permission ? [] : this.expected.filter(isDue);
    assertSameLines('What rang', rang.map(lineOf), due.map(lineOf));
    this.expected = this.expected.filter((ring) => !isDue(ring));
    this.model.now = until;
    this.count('days', (until - now) / DAY);
    this.count('reminders rung', rang.length);
    this.count('backups rung', rang.filter(({ backup }) => backup).length);
  }

  async wearOffFaults() {
    const { world, faults } = this;
    const permissionReturns = faults.permission === 1;
    for (const name of Object.keys(faults)) faults[name] = Math.max(0, faults[name] - 1);
    this.showFaults();
    // The user comes back from the phone's settings, and the app sees it.
    if (permissionReturns) await this.open();
    world.calls = [];
  }

  showFaults() {
    const { world, faults } = this;
    world.mend();
    if (faults.routesFail) world.breakCall('route');
    if (faults.diskFull) world.breakCall('setItem');
    world.phone.blockedBy = faults.permission ? ['permission'] : [];
  }

  async happen(event) {
    const { kind, choice, flag } = event;
    const { world } = this;
    if (kind in ACTIONS) return this.act(event);
    if (kind === 'launch') this.running = false;
    if (kind === 'fly') this.setZone(ZONES[choice % ZONES.length]);
    if (kind === 'traffic') Object.assign(world.routeTable[choice % 2], event.route);
    if (kind in this.faults) {
      this.faults[kind] = 1 + (choice % 6);
      this.showFaults();
    }
    if (kind === 'forceStop') {
      this.running = false;
      if (world.phone.platform !== 'android') return;
      await world.phone.forceStop();
      this.expected = [];
    }
    if (flag || ['open', 'launch', 'traffic'].includes(kind)) await this.open();
  }

  /** A return to the foreground, a tap on a reminder or a background refresh. */
  async open() {
    const { world } = this;
    if (!this.running) {
      world.start();
      this.model = Object.assign(this.written.copy(), { now: world.phone.now() });
      this.running = true;
    }
    this.model.settle();
    this.model.recompute(this.routeFor);
    this.model.settle();
    const undelivered = await this.undelivered();
    const refusal = await this.refusalOf(world.agenda.refresh());
    assert.ok(!refusal || refusal === 'write-failed', `A refresh was refused: ${refusal}`);
    if (!refusal) this.written = this.model.copy();
    await this.compare(undelivered);
  }

  async act(event) {
    if (!this.running || event.choice % 2) await this.open();
    const deed = await this.command(() => ACTIONS[event.kind](this, event));
    if (!deed?.undo || !event.keepsForm) return;
    this.pass({ gap: { minutes: event.choice % 3 } });
    await this.command(() => {
      deed.undo(this.model);
      return { send: deed.result };
    });
    this.count('undo');
  }

  /** Resolves to the deed with its `result`, if the app took it. */
  async command(decide) {
    const before = this.model.copy();
    this.model.settle();
    const deed = decide();
    const undelivered = await this.undelivered();
    const sent = deed?.send(this.world.agenda);
    const refusal = await this.refusalOf(sent);
    if (refusal !== 'write-failed' || deed.refusal) assert.equal(refusal, deed?.refusal);
    if (!deed || refusal) {
      this.model = before;
      return undefined;
    }
    this.model.settle();
    this.written = this.model.copy();
    await this.compare(undelivered);
    return { ...deed, result: await sent };
  }

  async refusalOf(promise) {
    try {
      await promise;
      return undefined;
    } catch (error) {
      if (!error.code || (error.code === 'write-failed' && !this.faults.diskFull)) throw error;
      this.count(`refused: ${error.code}`);
      return error.code;
    }
  }

  async undelivered() {
    const listed = await this.world.phone.listPending();
    return listed.map(asRing).filter(({ at }) => at <= this.model.now);
  }

  async compare(undelivered) {
    const { world, model } = this;
    const denied = this.faults.permission > 0;
    const armed = (await world.phone.armed()).map(asRing);
    // A lost reminder that is already due cannot be armed again.
    const isLost = ({ id, index, at }) => at <= model.now && world.phone.lost.has(`${id}#${index}`);
    const wanted = model.expected(undelivered, world.phone.room).filter((ring) => !isLost(ring));
    this.expected = denied ? [] : wanted;

    assert.deepEqual(world.phone.misuses, []);
    if (!denied) assertSameLines('What is set', armed.map(lineOf), wanted.map(lineOf));
    assertListIsTrue(world, model, armed, denied);
    if (model.routines.size > 0) {
      assertSetThroughIsTrue(world, model, armed, denied, this.step % model.routines.size);
    }
    this.count('comparisons');
    if (wanted.length === 64) this.count('comparisons with 64 pending');
    if (wanted.some(({ at }) => at <= model.now)) this.count('comparisons with a reminder overdue');
    if (model.openTrips().some(({ late }) => late?.at > model.now))
      this.count('comparisons with a catch-up');
  }
}
