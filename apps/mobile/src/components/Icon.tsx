import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, size as sizes } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Always decoration: the control around it carries the name. */
export function Icon({ name, color = palette.deepMint, size = 22 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
}

interface IconCircleProps {
  name: IconName;
  /** The smaller, squarer tile of a settings row. */
  tile?: boolean;
}

export function IconCircle({ name, tile }: IconCircleProps): ReactElement {
  return (
    <View style={[styles.circle, tile && styles.tile]}>
      <Icon name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: corner.pill,
    backgroundColor: palette.mintTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { width: 42, height: 42, borderRadius: corner.sm },
});
