import type { Tone } from '@route-alarm/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, palette, space, tones } from '@/theme/tokens';
import { Txt } from './Txt';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { text, tint } = tone ? tones[tone] : { text: palette.slate, tint: palette.mist };
  return (
    <Txt variant="label" color={text} style={[styles.badge, { backgroundColor: tint }]}>
      {label}
    </Txt>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.sm,
    overflow: 'hidden',
  },
});
