import { planTrip, type Plan } from '@route-alarm/core';
import { useFrontFirst } from '@/components/screenState';
import { useAlarmDraft, type AlarmDraft } from '@/components/trip/alarmDraft';
import { useTripPreview, type TripPreview } from '@/components/trip/useTrip';
import { useArrival } from './useArrival';

interface Review {
  draft: AlarmDraft;
  preview: TripPreview;
  arrivalAt: number;
  plan?: Plan;
  refusal?: string;
}

export function useReview(): Review {
  const draft = useFrontFirst(useAlarmDraft());
  const preview = useTripPreview(draft);
  const { arrivalAt, refusal } = useArrival(draft);
  const { trip, route } = preview;
  const plan = trip && route && planTrip({ ...trip, ...route, arrivalAt });
  return { draft, preview, arrivalAt, plan, refusal };
}
