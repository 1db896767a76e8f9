import {
  dateOf,
  formatDate,
  formatDay,
  routineOutlook,
  type PhoneState,
  type Records,
  type RoutineRecord,
} from '@route-alarm/core';

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card, Inline } from '@/components/Card';
import { attempt } from '@/components/feedback';
import { openScreen } from '@/components/links';
import { BigTime } from '@/components/plan/BigTime';
import { RingBadge, StaleBadge } from '@/components/ring/RingBadge';
import { Tap } from '@/components/Tap';
import { Toggle } from '@/components/Toggle';
import { MODES, showWallTime, wakeLabel } from '@/components/trip/labels';
import { describeDays } from '@/components/trip/weekdays';
import { Txt } from '@/components/Txt';

import { agenda, requestRinging } from '@/services/agenda';
import { useClock } from '@/services/clock';
import { palette, space } from '@/theme/tokens';

function switchRoutine(routineId: string, enabled: boolean): Promise<void> {
  if (enabled) requestRinging();
  return attempt('switch-routine', () => agenda.setRoutineEnabled(routineId, enabled));
}

interface RoutineTileProps {
  routine: RoutineRecord;
  records: Records;
  phone: PhoneState;
}

export function RoutineTile({ routine, records, phone }: RoutineTileProps): ReactElement {
  const { now, today, hour12 } = useClock();
  const { id, trip, days, arrivalTime, enabled, travel } = routine;
  const { next, setThrough, skipped, pausedUntil } = routineOutlook(routine, records, phone, now);

  return (
    <Card testID="routine">
      <Tap style={styles.body} onPress={() => openScreen('routine', id)}>
        <View style={styles.title}>
          <Txt variant="title">{trip.place.name}</Txt>
          <Txt color={palette.slate}>
            {describeDays(days)} · Arrive {showWallTime(arrivalTime, hour12)} ·{' '}
            {MODES[trip.mode].label}
          </Txt>
        </View>
        {next && (
          <View>
            <Txt variant="label" color={palette.deepMint}>
              {wakeLabel(next.wakeAt)} · {formatDay(dateOf(next.wakeAt), today)}
            </Txt>
            <BigTime at={next.wakeAt} />
          </View>
        )}
        <Inline wrap>
          {!enabled && <Badge label="Off" />}
          {setThrough !== undefined && (
            <Badge tone="gentle" label={`Set through ${formatDate(setThrough, today)}`} />
          )}
          {next && next.ring !== 'set' && <RingBadge ring={next.ring} />}
          <StaleBadge stale={enabled && travel.stale} />
          {pausedUntil !== undefined && (
            <Badge tone="firm" label={`Paused until ${formatDate(pausedUntil, today)}`} />
          )}
          {skipped.map((date) => (
            <Badge key={date} label={`Skips ${formatDate(date, today)}`} />
          ))}
        </Inline>
      </Tap>
      <View style={styles.toggle}>
        <Toggle
          label={`Routine to ${trip.place.name}`}
          on={enabled}
          onChange={(on) => switchRoutine(id, on)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  title: { paddingRight: 60 },
  toggle: { position: 'absolute', top: space.md, right: space.gutter },
});
