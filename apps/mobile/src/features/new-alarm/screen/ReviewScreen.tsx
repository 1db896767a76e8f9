import { planTrip } from '@route-alarm/core';
import { useState, type ReactElement } from 'react';
import { Later } from '@/components/Later';
import { Notice } from '@/components/Notice';
import { LateNotice } from '@/components/plan/LateNotice';
import { PlanSummary } from '@/components/plan/PlanSummary';
import { Timeline } from '@/components/plan/Timeline';
import { PhoneNotice } from '@/components/ring/PhoneNotice';
import { useFrontFirst, useOpened } from '@/components/screenState';
import { changeAlarmDraft, useAlarmDraft } from '@/components/trip/alarmDraft';
import { ChecklistEditor } from '@/components/trip/ChecklistEditor';
import { PrepCard } from '@/components/trip/PrepCard';
import { TravelCard } from '@/components/trip/TravelCard';
import { useTripPreview } from '@/components/trip/useTrip';
import { useClock } from '@/services/clock';
import { SaveButtons } from '../components/SaveButtons';
import { StepPage } from '../components/StepPage';
import { arrivalOf } from '../model/arrival';

/** Apart from the page, so that the slider does not redraw that too. */
function ReviewCards(): ReactElement {
  const draft = useFrontFirst(useAlarmDraft());
  const preview = useTripPreview(draft);
  const { now } = useClock();
  const opened = useOpened();
  // What is missing comes first, and then stays put so that nothing moves under the user's typing.
  const [wasMissing, setWasMissing] = useState(false);
  const travelFirst = wasMissing || !!preview.routeTrouble || draft.position === 'unavailable';
  if (opened && travelFirst && !wasMissing) setWasMissing(true);

  // Below the hooks, or the React Compiler does not cache the plan.
  const { arrivalAt, refusal } = arrivalOf(draft, now);
  const { trip, route } = preview;
  const plan = trip && route && planTrip({ ...trip, ...route, arrivalAt });
  const cards = [
    <PlanSummary
      key="plan"
      plan={plan}
      travelMinutes={route?.travelMinutes}
      destination={draft.place?.name}
    />,
    <Later key="travel">
      <TravelCard draft={draft} onChange={changeAlarmDraft} preview={preview} />
    </Later>,
  ];
  return (
    <>
      <PhoneNotice needed={false} />
      {refusal !== undefined && <Notice tone="urgent" title="Too soon" text={refusal} />}
      {plan && route && <LateNotice plan={plan} travelMinutes={route.travelMinutes} />}
      {travelFirst ? cards.reverse() : cards}
      <Later>
        <PrepCard draft={draft} onChange={changeAlarmDraft} />
        {plan && route && trip && <Timeline plan={plan} route={route} trip={trip} />}
        <ChecklistEditor
          title="Checklist"
          hint="Things to tick off while you get ready."
          items={draft.checklist}
          onChange={changeAlarmDraft}
        />
      </Later>
    </>
  );
}

export function ReviewScreen(): ReactElement {
  return (
    <StepPage step={3} foot={<SaveButtons />}>
      <ReviewCards />
    </StepPage>
  );
}
