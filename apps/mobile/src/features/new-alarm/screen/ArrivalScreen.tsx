import { formatDay } from '@route-alarm/core';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { openScreen } from '@/components/links';
import { Notice } from '@/components/Notice';
import { DateSheet } from '@/components/pickers/DateSheet';
import { Row } from '@/components/Row';
import { useFrontFirst } from '@/components/screenState';
import { changeAlarmDraft, useAlarmDraft } from '@/components/trip/alarmDraft';
import { ArrivalCard } from '@/components/trip/ArrivalCard';
import { useStartFromPosition, useTripPreview } from '@/components/trip/useTrip';
import { useClock } from '@/services/clock';
import { StepPage } from '../components/StepPage';
import { useArrival } from '../hooks/useArrival';

export function ArrivalScreen(): ReactElement {
  const draft = useFrontFirst(useAlarmDraft());
  const { today } = useClock();
  const { refusal } = useArrival(draft);
  const [pickingDate, setPickingDate] = useState(false);
  // Both start a step early, so that Review opens with its answer.
  useStartFromPosition({ draft, onChange: changeAlarmDraft });
  useTripPreview(draft);

  return (
    <StepPage
      step={2}
      foot={
        <Button
          label="Work out my wake-up"
          disabled={refusal !== undefined}
          onPress={() => openScreen('new/review')}
        />
      }
    >
      {refusal !== undefined && <Notice tone="urgent" title="Too soon" text={refusal} />}
      <ArrivalCard draft={draft} onChange={changeAlarmDraft}>
        <Row
          icon="calendar-outline"
          caption="Date"
          value={formatDay(draft.date, today)}
          onPress={draft.editing?.instance ? undefined : () => setPickingDate(true)}
        />
      </ArrivalCard>
      {pickingDate && (
        <DateSheet
          title="Arrival date"
          chosen={draft.date}
          onPick={(date) => changeAlarmDraft({ date, datePicked: true })}
          onClose={() => setPickingDate(false)}
        />
      )}
    </StepPage>
  );
}
