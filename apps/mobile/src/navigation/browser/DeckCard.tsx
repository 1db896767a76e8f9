import { use, useState, type CSSProperties, type ReactElement, type ReactNode } from 'react';
import { ShowingContext } from '@/components/screenState';

interface DeckCardProps {
  onTop: boolean;
  /** The router still has it in front. */
  focused: boolean;
  /** Built ahead, and not opened. */
  spare?: boolean;
  /** The record to show, until the router has it. */
  id?: string;
  children: ReactNode;
}

const COVERED: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
  zIndex: 0,
};
const ON_TOP: CSSProperties = { ...COVERED, zIndex: 1 };
const HIDDEN: CSSProperties = { ...COVERED, visibility: 'hidden' };

/** One of a browser's screens. Out of sight it stays laid out, as it would on a phone. */
export function DeckCard({ onTop, focused, spare, id, children }: DeckCardProps): ReactElement {
  const shown = onTop && use(ShowingContext)?.shown !== false;
  // The browser's Back makes an open screen a spare again, which must forget what was typed in it.
  const [life, setLife] = useState({ spare, count: 0 });
  if (life.spare !== spare) setLife({ spare, count: life.count + (spare ? 1 : 0) });
  return (
    <div key={life.count} aria-hidden={!onTop} style={onTop ? ON_TOP : focused ? COVERED : HIDDEN}>
      <ShowingContext value={{ shown, id }}>{children}</ShowingContext>
    </div>
  );
}
