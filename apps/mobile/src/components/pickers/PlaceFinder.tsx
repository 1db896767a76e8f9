import type { Place } from '@route-alarm/core';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAgenda } from '@/services/agenda';
import { space } from '@/theme/tokens';
import { Field } from '../Field';
import { Later } from '../Later';
import { useOpened } from '../screenState';
import { PlaceResults } from './PlaceResults';

interface PlaceFinderProps {
  label: string;
  onPick: (place: Place) => void;
  /** A further choice, shown while nothing is typed. */
  children?: ReactNode;
}

export function PlaceFinder({ label, onPick, children }: PlaceFinderProps): ReactElement {
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed.trim());
  const hasFavorites = useAgenda(({ records }) => records.favorites.length > 0);
  const opened = useDeferredValue(useOpened());
  return (
    <>
      <View style={styles.field}>
        <Field
          // A field takes focus only as it mounts, and not while it is out of sight.
          key={`${opened}`}
          label={label}
          placeholder="Station, town or address"
          value={typed}
          onChangeText={setTyped}
          // The keyboard would cover the favorites.
          autoFocus={!hasFavorites}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
        />
      </View>
      <Later>
        <PlaceResults text={text} onPick={onPick}>
          {children}
        </PlaceResults>
      </Later>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.xs },
});
