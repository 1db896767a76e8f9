import { formatClock, type Plan, type Route, type Trip } from '@route-alarm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClock } from '@/services/clock';
import { corner, palette, space, tones } from '@/theme/tokens';
import { Card } from '../Card';
import { Txt } from '../Txt';
import { timelineSteps } from './timelineSteps';

interface TimelineProps {
  plan: Plan;
  route: Route;
  trip: Trip;
}

export function Timeline({ plan, route, trip }: TimelineProps): ReactElement {
  const { now, hour12 } = useClock();
  const steps = timelineSteps(plan, route, trip);

  return (
    <Card title="How it adds up">
      <View role="list">
        {steps.map(({ key, title, at, length, tone, notes }, position) => {
          const look = tone && tones[tone];
          const passed = at !== undefined && at <= now;
          return (
            <View
              key={key}
              role="listitem"
              testID={key}
              style={[styles.step, position === steps.length - 1 && styles.last]}
            >
              {at !== undefined && (
                <View style={[styles.dot, { backgroundColor: look?.fill ?? palette.ink }]} />
              )}
              <View style={styles.line}>
                <Txt variant={at === undefined ? 'body' : 'strong'}>{title}</Txt>
                <Txt variant="strong" color={look?.text}>
                  {at === undefined ? length : formatClock(at, hour12)}
                </Txt>
              </View>
              {notes.map((note) => (
                <Txt key={note} variant="caption" color={palette.slate}>
                  {passed ? `${note} · passed` : note}
                </Txt>
              ))}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: {
    marginLeft: 5,
    paddingLeft: space.lg,
    paddingBottom: space.md,
    borderLeftWidth: 2,
    borderLeftColor: palette.border,
  },
  last: { borderLeftColor: 'transparent', paddingBottom: 0 },
  dot: { position: 'absolute', left: -8, top: 4, width: 14, height: 14, borderRadius: corner.pill },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
