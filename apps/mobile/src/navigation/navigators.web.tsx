import { StackRouter, TabRouter, createStandardRouterNavigator } from 'expo-router';
import type { ReactElement } from 'react';
import { TAB_NAMES } from '@/components/links';
import { ScreenBuilder } from './browser/ScreenBuilder';
import { StackDeck } from './browser/StackDeck';
import { TabDeck } from './browser/TabDeck';

const Stack = createStandardRouterNavigator(StackDeck, StackRouter, {
  createProps: ({ isRemovalPrevented }) => ({ isRemovalPrevented }),
});
const Tabs = createStandardRouterNavigator(TabDeck, TabRouter);

export function ScreenStack(): ReactElement {
  return (
    <>
      <Stack />
      <ScreenBuilder />
    </>
  );
}

export function ScreenTabs(): ReactElement {
  return (
    <Tabs>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
