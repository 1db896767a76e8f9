import {
  describeAlarm,
  isLive,
  listAlarms,
  type Alarm,
  type PhoneState,
  type Records,
} from '@route-alarm/core';
import { useAgenda } from '@/services/agenda';
import { useClock } from '@/services/clock';
import { useFrontFirst, useScreenId } from './screenState';

export function useScreenAgenda(): { records: Records; phone: PhoneState } {
  return {
    records: useFrontFirst(useAgenda(({ records }) => records)),
    phone: useFrontFirst(useAgenda(({ phone }) => phone)),
  };
}

/** The alarm that the screen was opened for, or else the next one. */
export function useScreenAlarm(): Alarm | undefined {
  const alarmId = useScreenId();
  const { records, phone } = useScreenAgenda();
  const { now } = useClock();
  if (alarmId === undefined) {
    return listAlarms(records, phone, now).find((alarm) => isLive(alarm, now));
  }
  const record = records.alarms.find(({ id }) => id === alarmId);
  const alarm = record && describeAlarm(record, phone, now);
  return alarm?.state === 'cancelled' ? undefined : alarm;
}
