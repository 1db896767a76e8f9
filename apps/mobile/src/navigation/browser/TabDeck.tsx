import type { NavigatorContentProps } from 'expo-router';
import { BottomTabBarHeightCallbackContext, BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { useDestination } from '@/components/destination';
import { size, space } from '@/theme/tokens';
import { TabBar } from '../TabBar';
import { DeckCard } from './DeckCard';

export function TabDeck({ state, descriptors }: NavigatorContentProps<object>): ReactElement {
  const { routes, index } = state;
  const [barHeight, setBarHeight] = useState<number>(size.tabBar + space.sm);
  const wanted = useDestination(({ to }) => routes.findIndex(({ name }) => name === to?.screen));
  const top = wanted < 0 ? index : wanted;

  return (
    <BottomTabBarHeightContext value={barHeight}>
      {routes.map(({ key }, position) => (
        <DeckCard key={key} onTop={position === top} focused={position === index}>
          {descriptors[key]?.render()}
        </DeckCard>
      ))}
      <BottomTabBarHeightCallbackContext value={setBarHeight}>
        <TabBar active={routes[top]?.name} />
      </BottomTabBarHeightCallbackContext>
    </BottomTabBarHeightContext>
  );
}
