import { canMarkLeft, formatClock, outlookAt, type AlarmInput } from '@route-alarm/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { say, useAttempt } from '@/components/feedback';
import { openScreen, showAlarms, showConverted } from '@/components/links';
import { useFrontFirst } from '@/components/screenState';
import { changeAlarmDraft, useAlarmDraft } from '@/components/trip/alarmDraft';
import { savableTrip } from '@/components/trip/tripDraft';
import { agenda, requestRinging } from '@/services/agenda';
import { useClock } from '@/services/clock';
import { arrivalOf } from '../model/arrival';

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

export function SaveButtons(): ReactElement {
  const editing = useFrontFirst(useAlarmDraft((draft) => draft.editing !== undefined));
  const [busy, run] = useAttempt();
  const submit = (event: string, save: (input: AlarmInput) => Promise<void>): void =>
    run(event, async () => {
      const draft = useAlarmDraft.getState();
      const checked = savableTrip(draft);
      const { arrivalAt } = arrivalOf(draft, Date.now());
      requestRinging();
      await save({ ...checked, id: draft.editing?.id, arrivalAt });
    });

  return (
    <>
      <Button
        label={busy ? 'Setting…' : editing ? 'Save changes' : 'Set alarm'}
        icon="alarm"
        disabled={busy}
        onPress={() => submit('save-alarm', saveAlarm)}
      />
      {!editing && (
        <Button
          label="Make it a routine"
          kind="quiet"
          disabled={busy}
          onPress={() => submit('make-routine', saveRoutine)}
        />
      )}
    </>
  );
}
