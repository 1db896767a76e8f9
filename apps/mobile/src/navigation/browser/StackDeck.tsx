import type { NavigatorContentProps } from 'expo-router';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useDestination } from '@/components/destination';
import { TAB_NAMES } from '@/components/links';
import { DeckCard } from './DeckCard';

interface Guards {
  isRemovalPrevented: (key: string) => boolean;
}

type StackDeckProps = NavigatorContentProps<object, Record<string, never>, object, Guards>;

/** Until the router has caught up, a second tap would act on a screen that it is not on. */
const SHIELD: CSSProperties = { position: 'absolute', inset: 0, zIndex: 2 };

/** The routes after `index` are the spares. */
export function StackDeck(props: StackDeckProps): ReactElement {
  const { state, descriptors, isRemovalPrevented } = props;
  const { routes, index } = state;
  const to = useDestination((destination) => destination.to);
  // "Back" counts from where the tap was, or it would go one further once the router has moved.
  const [tap, setTap] = useState({ to, index });
  if (tap.to !== to) setTap({ to, index });

  const name = TAB_NAMES.some((tab) => tab === to?.screen) ? '(tabs)' : to?.screen;
  const wanted = name === 'back' ? tap.index - 1 : routes.findIndex((route) => route.name === name);
  const guarded = routes.slice(wanted + 1, index + 1).some(({ key }) => isRemovalPrevented(key));
  const top = wanted < 0 || guarded ? index : wanted;

  return (
    <>
      {routes.map(({ key }, position) => (
        <DeckCard
          key={key}
          onTop={position === top}
          focused={position === index}
          spare={position > index}
          id={position === wanted ? to?.id : undefined}
        >
          {descriptors[key]?.render()}
        </DeckCard>
      ))}
      {to && wanted !== index && <div style={SHIELD} />}
    </>
  );
}
