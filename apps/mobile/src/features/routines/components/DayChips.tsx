import { useEffect, useRef, type ReactElement } from 'react';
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

interface DayChipProps {
  weekday: (typeof WEEK)[number];
  on: boolean;
  onToggle: (day: number) => void;
}

function DayChip({ weekday, on, onToggle }: DayChipProps): ReactElement {
  return (
    <Tap
      role="checkbox"
      aria-label={weekday.name}
      aria-checked={on}
      onPress={() => onToggle(weekday.day)}
      style={[styles.chip, on && styles.on]}
    >
      <Txt variant="label" color={on ? palette.white : palette.slate}>
        {weekday.short}
      </Txt>
    </Tap>
  );
}

export function DayChips({ days, error, onChange }: DayChipsProps): ReactElement {
  // Read through a ref, so that a change of days redraws only the chips that it turns.
  const chosen = useRef(days);
  useEffect(() => void (chosen.current = days), [days]);
  const toggle = (day: number): void => {
    const others = chosen.current.filter((other) => other !== day);
    onChange(chosen.current.includes(day) ? others : [...others, day]);
  };

  return (
    <View style={styles.field}>
      <Txt variant="caption" color={palette.slate}>
        Days you arrive
      </Txt>
      <View role="group" aria-label="Days you arrive" style={styles.chips}>
        {WEEK.map((weekday) => (
          <DayChip
            key={weekday.day}
            weekday={weekday}
            on={days.includes(weekday.day)}
            onToggle={toggle}
          />
        ))}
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
