import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cardShadow, corner, palette, size, space, tones } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const KINDS = {
  main: { backgroundColor: palette.deepMint, color: palette.white },
  soft: { backgroundColor: palette.mintTint, color: palette.deepMint },
  white: { backgroundColor: palette.white, color: palette.deepMint },
  quiet: { backgroundColor: 'transparent', color: palette.deepMint },
  danger: { backgroundColor: tones.urgent.tint, color: tones.urgent.text },
};

interface PressProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface ButtonProps extends PressProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
}

export function Button({ label, kind = 'main', icon, ...press }: ButtonProps): ReactElement {
  const { backgroundColor, color } = KINDS[kind];
  return (
    <Tap {...press} style={[styles.button, kind === 'main' && styles.main, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Txt variant={kind === 'main' ? 'title' : 'strong'} color={color} style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

interface IconButtonProps extends PressProps {
  icon: IconName;
  color?: string;
}

export function IconButton({ label, icon, color, ...press }: IconButtonProps): ReactElement {
  return (
    <Tap {...press} aria-label={label} style={styles.icon}>
      <Icon name={icon} color={color ?? palette.slate} />
    </Tap>
  );
}

export function AddButton({ label, onPress }: PressProps): ReactElement {
  return (
    <Tap onPress={onPress} aria-label={label} style={styles.add}>
      <Icon name="add" color={palette.white} size={32} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  main: { minHeight: size.button, borderRadius: corner.lg },
  label: { textAlign: 'center' },
  icon: { width: size.touch, alignItems: 'center' },
  add: {
    width: 62,
    height: 62,
    alignSelf: 'flex-end',
    alignItems: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.deepMint,
    boxShadow: cardShadow,
  },
});
