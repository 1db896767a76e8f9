import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Remark } from '@/components/Field';
import { Tap } from '@/components/Tap';
import { WEEK } from '@/components/trip/weekdays';
import { Txt } from '@/components/Txt';
import { corner, palette, space } from '@/theme/tokens';

interface DayChipsProps {
  days: number[];
  error?: string;
  onChange: (days: number[]) => void;
}

export function DayChips({ days, error, onChange }: DayChipsProps): ReactElement {
  return (
    <View style={styles.field}>
      <Txt variant="caption" color={palette.slate}>
        Days you arrive
      </Txt>
      <View role="group" aria-label="Days you arrive" style={styles.chips}>
        {WEEK.map(({ day, name, short }) => {
          const on = days.includes(day);
          return (
            <Tap
              key={day}
              role="checkbox"
              aria-label={name}
              aria-checked={on}
              onPress={() => onChange(on ? days.filter((other) => other !== day) : [...days, day])}
              style={[styles.chip, on && styles.on]}
            >
              <Txt variant="label" color={on ? palette.white : palette.slate}>
                {short}
              </Txt>
            </Tap>
          );
        })}
      </View>
      <Remark error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: space.md, paddingBottom: space.lg, gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minWidth: 54,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    borderRadius: corner.md,
    backgroundColor: palette.mist,
  },
  on: { backgroundColor: palette.deepMint },
});
