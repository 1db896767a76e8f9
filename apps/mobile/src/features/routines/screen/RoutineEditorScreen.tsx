import type { RoutineRecord } from '@route-alarm/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card, InCardStack } from '@/components/Card';
import { Gone } from '@/components/Gone';
import { Later } from '@/components/Later';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Page } from '@/components/Page';
import { PlanSummary } from '@/components/plan/PlanSummary';
import { Row } from '@/components/Row';
import { useOpened, useScreenId } from '@/components/screenState';
import { Toggle } from '@/components/Toggle';
import { ArrivalCard } from '@/components/trip/ArrivalCard';
import { ChecklistEditor } from '@/components/trip/ChecklistEditor';
import { PrepCard } from '@/components/trip/PrepCard';
import { TravelCard } from '@/components/trip/TravelCard';
import { useAgenda } from '@/services/agenda';
import { DayChips } from '../components/DayChips';
import { DaysOff } from '../components/DaysOff';
import { useRoutineEditor } from '../hooks/useRoutineEditor';

function RoutineForm({ routine }: { routine?: RoutineRecord }): ReactElement {
  const { draft, change, preview, daysError, next, busy, save, remove } = useRoutineEditor(routine);
  const opened = useOpened();
  return (
    <Page
      title={routine ? 'Edit routine' : 'New routine'}
      foot={<Button label={busy ? 'Saving…' : 'Save routine'} disabled={busy} onPress={save} />}
    >
      <ArrivalCard draft={draft} onChange={change}>
        <DayChips days={draft.days} error={daysError} onChange={(days) => change({ days })} />
      </ArrivalCard>
      {opened && (
        <Later>
          <PlanSummary {...next} />
          <TravelCard draft={draft} onChange={change} preview={preview} />
          <PrepCard draft={draft} onChange={change} />
          <ChecklistEditor
            title="Checklist"
            hint="Things to tick off. Each day starts clear."
            items={draft.checklist}
            onChange={change}
          />
          {routine && <DaysOff routine={routine} />}
          <Card rows>
            <Row
              icon="alarm-outline"
              value="Enabled"
              end={
                <Toggle
                  label="Enabled"
                  on={draft.enabled}
                  onChange={(enabled) => change({ enabled })}
                />
              }
            />
          </Card>
          {routine && (
            <Button
              label="Delete routine"
              icon="trash-outline"
              kind="danger"
              onPress={() => remove(routine.id)}
            />
          )}
        </Later>
      )}
      <LeaveGuard unsaved={draft.unsaved} onDiscard={() => change({ unsaved: false })} />
    </Page>
  );
}

export function RoutineEditorScreen(): ReactElement {
  const id = useScreenId();
  const routine = useAgenda(({ records }) => records.routines.find((other) => other.id === id));
  return routine || id === undefined ? (
    <InCardStack value>
      <RoutineForm routine={routine} />
    </InCardStack>
  ) : (
    <Gone title="Routine" />
  );
}
