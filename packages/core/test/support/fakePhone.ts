import { MemoryScheduler } from '../../src/testing';

const IOS_CAP = 64;

/** The in-memory scheduler with the habits of a real phone. */
export class FakePhone extends MemoryScheduler {
  /** How late the phone delivers. */
  lag = 0;
  /** Calls that a real phone would punish, most of them silently. */
  misuses = [];
  /** Android goes on listing alarms that a force-stop has removed. */
  lost = new Map();
  clock;
  platform;

  constructor(startAt, platform = 'ios') {
    super(startAt);
    this.clock = startAt;
    this.platform = platform;
  }

  now = () => this.clock;

  advanceTo(instant) {
    this.clock = instant;
    return super.advanceTo(instant - this.lag);
  }

  /** What will really ring. */
  armed() {
    return super.listPending();
  }

  async forceStop() {
    for (const reminder of await this.armed()) {
      await super.cancel(reminder.notificationId);
      this.lost.set(reminder.notificationId, reminder);
    }
  }

  async schedule(reminder) {
    if (reminder.fireAt <= this.clock) {
      this.misuses.push(`${reminder.notificationId} was set in the past`);
      if (this.platform === 'ios') throw new Error('time interval must be greater than 0');
      return this.cancel(reminder.notificationId);
    }
    await super.schedule(structuredClone(reminder));
    this.lost.delete(reminder.notificationId);
    const listed = await this.listPending();
    if (listed.length <= IOS_CAP) return;
    this.misuses.push(`${listed.length} were pending`);
    if (this.platform === 'ios') await this.cancel(listed[0].notificationId);
  }

  async cancel(notificationId) {
    this.lost.delete(notificationId);
    await super.cancel(notificationId);
  }

  async cancelForAlarm(alarmId) {
    for (const [id, reminder] of this.lost) if (reminder.alarmId === alarmId) this.lost.delete(id);
    await super.cancelForAlarm(alarmId);
  }

  async listPending() {
    return [...(await this.armed()), ...this.lost.values()];
  }
}
