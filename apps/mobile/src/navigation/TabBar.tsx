import { BottomTabBarHeightCallbackContext } from 'expo-router/js-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { openScreen } from '@/components/links';
import { Tap } from '@/components/Tap';
import { Txt } from '@/components/Txt';
import { cardShadow, corner, palette, size, space } from '@/theme/tokens';

const TABS = [
  { name: 'index', label: 'Alarms', icon: 'alarm' },
  { name: 'routines', label: 'Routines', icon: 'calendar' },
  { name: 'favorites', label: 'Favorites', icon: 'star' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  active: boolean;
}

function TabButton({ tab: { name, label, icon }, active }: TabButtonProps): ReactElement {
  const color = active ? palette.deepMint : palette.slate;
  return (
    <Tap role="tab" aria-selected={active} onPress={() => openScreen(name)} style={styles.tab}>
      <Icon name={active ? icon : `${icon}-outline`} color={color} />
      <Txt variant="tab" color={color} numberOfLines={1}>
        {label}
      </Txt>
      <View style={[styles.pill, active && styles.pillOn]} />
    </Tap>
  );
}

export function TabBar({ active }: { active?: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      style={[styles.dock, { paddingBottom: insets.bottom + space.sm }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.bar}>
        {TABS.map((tab) => (
          <TabButton key={tab.name} tab={tab} active={tab.name === active} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    bottom: 0,
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.mintTint,
    backgroundColor: palette.white,
    boxShadow: cardShadow,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.xs },
  pill: { width: 18, height: 4, borderRadius: corner.pill },
  pillOn: { backgroundColor: palette.mint },
});
