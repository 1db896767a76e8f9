import {
  WORKING_DAYS,
  accept,
  daysSchema,
  explainTiming,
  previewRoutine,
  type Plan,
  type RoutineRecord,
  type Settings,
} from '@route-alarm/core';
import { useCallback, useState } from 'react';
import { readInput, say, useAttempt } from '@/components/feedback';
import { goBack } from '@/components/links';
import { blankDraft, draftOf, savableTrip, type TripDraft } from '@/components/trip/tripDraft';
import { useStartFromPosition, useTripPreview, type TripPreview } from '@/components/trip/useTrip';
import { useScreenAgenda } from '@/components/useScreenAgenda';
import { agenda, requestRinging } from '@/services/agenda';
import { useClock } from '@/services/clock';

interface RoutineDraft extends TripDraft {
  days: number[];
  enabled: boolean;
  unsaved: boolean;
}

interface RoutineEditor {
  draft: RoutineDraft;
  change: (changes: Partial<RoutineDraft>) => void;
  preview: TripPreview;
  daysError?: string;
  /** The next trip, as it would be once saved and switched on. */
  next?: { plan: Plan; travelMinutes: number };
  busy: boolean;
  save: () => void;
  remove: (routineId: string) => void;
}

function storedDraft(routine: RoutineRecord | undefined, settings: Settings): RoutineDraft {
  const trip = routine ? draftOf(routine.trip, routine.arrivalTime) : blankDraft(settings);
  return {
    ...trip,
    days: routine?.days ?? WORKING_DAYS,
    enabled: routine?.enabled ?? true,
    unsaved: false,
  };
}

export function useRoutineEditor(routine?: RoutineRecord): RoutineEditor {
  const { now } = useClock();
  const { records } = useScreenAgenda();
  // Only the edits are kept, since a browser builds this screen before it knows the routine.
  const [edits, setEdits] = useState<Partial<RoutineDraft>>({});
  const [editedId, setEditedId] = useState(routine?.id);
  if (editedId !== routine?.id) {
    setEditedId(routine?.id);
    setEdits({});
  }
  const draft = { ...storedDraft(routine, records.settings), ...edits };
  const [busy, run] = useAttempt();
  const fillIn = useCallback(
    (changes: Partial<RoutineDraft>) => setEdits((old) => ({ ...old, ...changes })),
    [],
  );
  const change = useCallback(
    (changes: Partial<RoutineDraft>) => fillIn({ unsaved: true, ...changes }),
    [fillIn],
  );
  useStartFromPosition({ draft, onChange: fillIn });

  const preview = useTripPreview(draft);
  const { trip, route } = preview;
  const { arrivalTime, days, enabled } = draft;
  const nextTrip =
    trip &&
    route &&
    previewRoutine(
      {
        ...(routine ?? { id: '', skipped: [] }),
        trip,
        travel: { ...route, lastComputedAt: now, stale: false },
        arrivalTime,
        days,
        enabled: true,
      },
      records,
      now,
    );

  const close = (): void => {
    fillIn({ unsaved: false });
    goBack();
  };
  return {
    draft,
    change,
    preview,
    daysError: readInput(() => accept(daysSchema, days)).error,
    next: nextTrip && {
      plan: explainTiming(nextTrip, nextTrip.travel),
      travelMinutes: nextTrip.travel.travelMinutes,
    },
    busy,
    save: () =>
      run('save-routine', async () => {
        const checked = savableTrip(draft);
        if (enabled) requestRinging();
        await agenda.saveRoutine({ ...checked, id: routine?.id, arrivalTime, days, enabled });
        close();
      }),
    remove: (routineId) =>
      run('delete-routine', async () => {
        close();
        say('Routine deleted', await agenda.deleteRoutine(routineId));
      }),
  };
}
