import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Later } from '@/components/Later';
import { openScreen } from '@/components/links';
import { Notice } from '@/components/Notice';
import { useFrontFirst, useOpened } from '@/components/screenState';
import { changeAlarmDraft, useAlarmDraft, type AlarmDraft } from '@/components/trip/alarmDraft';
import { ArrivalCard } from '@/components/trip/ArrivalCard';
import { useStartFromPosition, useTripPreview } from '@/components/trip/useTrip';
import { useClock } from '@/services/clock';
import { DateRow } from '../components/DateRow';
import { StepPage } from '../components/StepPage';
import { arrivalOf } from '../model/arrival';

/** Finds the start and the route a step early, so that Review opens with its answer. */
function HeadStart({ draft }: { draft: AlarmDraft }): null {
  useStartFromPosition({ draft, onChange: changeAlarmDraft });
  useTripPreview(draft);
  return null;
}

function ArrivalStep({ draft }: { draft: AlarmDraft }): ReactElement {
  const { refusal } = arrivalOf(draft, useClock().now);
  const opened = useOpened();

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
        <DateRow date={draft.date} fixed={draft.editing?.instance !== undefined} />
      </ArrivalCard>
      {opened && (
        <Later>
          <HeadStart draft={draft} />
        </Later>
      )}
    </StepPage>
  );
}

export function ArrivalScreen(): ReactElement {
  return <ArrivalStep draft={useFrontFirst(useAlarmDraft())} />;
}
