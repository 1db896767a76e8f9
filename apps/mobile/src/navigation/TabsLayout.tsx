import { router } from 'expo-router';
import {
  BottomTabBarHeightCallbackContext,
  Tabs,
  type BottomTabBarProps,
} from 'expo-router/js-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Txt } from '@/components/Txt';
import { cardShadow, corner, palette, size, space } from '@/theme/tokens';

const TABS = [
  { name: 'index', href: '/', label: 'Alarms', icon: 'alarm' },
  { name: 'routines', href: '/routines', label: 'Routines', icon: 'calendar' },
  { name: 'favorites', href: '/favorites', label: 'Favorites', icon: 'star' },
  { name: 'settings', href: '/settings', label: 'Settings', icon: 'settings' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  active: boolean;
}

function TabButton({ tab: { href, label, icon }, active }: TabButtonProps): ReactElement {
  const color = active ? palette.deepMint : palette.slate;
  return (
    <Tap role="tab" aria-selected={active} onPress={() => router.navigate(href)} style={styles.tab}>
      <Icon name={active ? icon : `${icon}-outline`} color={color} />
      <Txt variant="tab" color={color} numberOfLines={1}>
        {label}
      </Txt>
      <View style={[styles.pill, active && styles.pillOn]} />
    </Tap>
  );
}

function FloatingTabs({ state, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      style={[styles.dock, { paddingBottom: insets.bottom + space.sm }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser lays a hidden screen out at zero.
        if (layout.height > 0) reportHeight?.(layout.height);
      }}
    >
      <View role="tablist" style={styles.bar}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            active={tab.name === state.routes[state.index]?.name}
          />
        ))}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabs {...props} />}>
      {TABS.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    bottom: 0,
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
