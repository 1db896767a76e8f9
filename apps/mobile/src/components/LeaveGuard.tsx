import { useIsFocused, usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface LeaveGuardProps {
  unsaved: boolean;
  /** Must turn `unsaved` off. */
  onDiscard: () => void;
}

/** Asks before its screen closes on unsaved changes. */
export function LeaveGuard({ unsaved, onDiscard }: LeaveGuardProps): ReactElement | null {
  const [blocked, setBlocked] = useState<{ repeat: () => void }>();
  const focused = useIsFocused();
  // Behind another screen there is nobody to ask, so the changes simply stay.
  usePreventRemove(unsaved, (removal) => setBlocked(focused ? removal : undefined));
  if (!blocked) return null;

  const stay = (): void => setBlocked(undefined);
  const discard = (): void => {
    stay();
    onDiscard();
    blocked.repeat();
  };
  return (
    <Sheet title="Discard your changes?" onClose={stay}>
      <Button label="Keep editing" onPress={stay} />
      <Button label="Discard" kind="danger" onPress={discard} />
    </Sheet>
  );
}
