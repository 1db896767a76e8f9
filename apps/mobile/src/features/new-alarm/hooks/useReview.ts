import {
  canMarkLeft,
  formatClock,
  outlookAt,
  planTrip,
  type AlarmInput,
  type Plan,
} from '@route-alarm/core';

import { say, useAttempt } from '@/components/feedback';
import { openScreen, showAlarms, showConverted } from '@/components/links';
import { changeAlarmDraft, type AlarmDraft } from '@/components/trip/alarmDraft';
import { savableTrip, useTripPreview, type TripPreview } from '@/components/trip/useTrip';
import { agenda, requestRinging } from '@/services/agenda';
import { useClock } from '@/services/clock';
import { useArrival } from './useArrival';

interface Review {
  preview: TripPreview;
  plan?: Plan;
  refusal?: string;
  busy: boolean;
  setAlarm: () => void;
  makeRoutine: () => void;
}

async function saveAlarm(input: AlarmInput): Promise<void> {
  const alarm = await agenda.saveAlarm(input);
  const { now, hour12 } = useClock.getState();
  const { pastWake, pastDeparture } = outlookAt(alarm, alarm.travelMinutes, now);
  changeAlarmDraft({ unsaved: false });
  showAlarms();
  if (pastDeparture && canMarkLeft(alarm, now)) {
    openScreen('get-ready', alarm.id);
  } else if (alarm.ring === 'set' && !pastWake) {
    say(`Alarm set for ${formatClock(alarm.wakeAt, hour12)}.`);
  }
}

async function saveRoutine(input: AlarmInput): Promise<void> {
  await agenda.saveAlarmAsRoutine(input);
  changeAlarmDraft({ unsaved: false });
  showConverted();
}

export function useReview(draft: AlarmDraft): Review {
  const preview = useTripPreview(draft);
  const { arrivalAt, refusal } = useArrival(draft);
  const [busy, run] = useAttempt();
  const { trip, route } = preview;

  const submit = (event: string, save: (input: AlarmInput) => Promise<void>): void =>
    run(event, async () => {
      const checked = savableTrip(preview);
      requestRinging();
      await save({ ...checked, id: draft.editing?.id, arrivalAt });
    });

  return {
    preview,
    plan: trip && route && planTrip({ ...trip, ...route, arrivalAt }),
    refusal,
    busy,
    setAlarm: () => submit('save-alarm', saveAlarm),
    makeRoutine: () => submit('make-routine', saveRoutine),
  };
}
