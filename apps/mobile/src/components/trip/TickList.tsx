import type { Alarm } from '@route-alarm/core';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { agenda } from '@/services/agenda';
import { logError } from '@/services/usageLog';
import { palette, size, space } from '@/theme/tokens';
import { Card } from '../Card';
import { attempt } from '../feedback';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Txt } from '../Txt';

function tickOff(alarmId: string, position: number, done: boolean): void {
  Haptics.selectionAsync().catch(logError);
  void attempt('tick', () => agenda.setTicked(alarmId, position, done));
}

export function TickList({ alarm }: { alarm: Alarm }): ReactElement | null {
  const { id, checklist, ticked } = alarm;
  if (checklist.length === 0) return null;
  return (
    <Card title={`Checklist, ${ticked.length} of ${checklist.length} done`} style={styles.card}>
      {checklist.map((item, position) => {
        const done = ticked.includes(position);
        return (
          <Tap
            key={position}
            role="checkbox"
            aria-checked={done}
            onPress={() => tickOff(id, position, !done)}
            style={styles.row}
          >
            <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={32} />
            <Txt variant="title" style={[styles.text, done && styles.done]}>
              {item}
            </Txt>
          </Tap>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.md },
  row: { minHeight: size.button, flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  done: { color: palette.muted, textDecorationLine: 'line-through' },
});
