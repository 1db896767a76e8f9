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
  { name: 'index', label: 'Alarms', icon: 'alarm' },
  { name: 'routines', label: 'Routines', icon: 'calendar' },
  { name: 'favorites', label: 'Favorites', icon: 'star' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

function FloatingTabs({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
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
        {TABS.map(({ name, label, icon }) => {
          const route = state.routes.find((other) => other.name === name);
          const active = route === state.routes[state.index];
          const color = active ? palette.deepMint : palette.slate;
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => route && navigateToTab(route.key)}
              style={styles.tab}
            >
              <Icon name={active ? icon : `${icon}-outline`} color={color} />
              <Txt variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Txt>
              <View style={[styles.pill, active && styles.pillOn]} />
            </Tap>
          );
        })}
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
