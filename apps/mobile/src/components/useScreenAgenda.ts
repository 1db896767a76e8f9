import { describeAlarm, type Alarm, type PhoneState, type Records } from '@route-alarm/core';
import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { useAgenda } from '@/services/agenda';
import { useClock } from '@/services/clock';

/** A screen that is out of sight catches up after the one in front has answered its tap. */
function useFrontFirst<T>(value: T): T {
  const deferred = useDeferredValue(value);
  return useIsFocused() ? value : deferred;
}

export function useScreenAgenda(): { records: Records; phone: PhoneState } {
  return {
    records: useFrontFirst(useAgenda(({ records }) => records)),
    phone: useFrontFirst(useAgenda(({ phone }) => phone)),
  };
}

export function useAlarm(alarmId: string): Alarm | undefined {
  const { records, phone } = useScreenAgenda();
  const { now } = useClock();
  const record = records.alarms.find(({ id }) => id === alarmId);
  const alarm = record && describeAlarm(record, phone, now);
  return alarm?.state === 'cancelled' ? undefined : alarm;
}
