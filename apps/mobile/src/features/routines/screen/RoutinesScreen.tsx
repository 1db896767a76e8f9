import type { RoutineRecord } from '@route-alarm/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Blank } from '@/components/Blank';
import { AddButton, Button } from '@/components/Button';
import { Page, usePagePadding } from '@/components/Page';
import { PhoneNotice } from '@/components/ring/PhoneNotice';
import { Txt } from '@/components/Txt';
import { useAgenda } from '@/services/agenda';
import { palette, space } from '@/theme/tokens';
import { RoutineTile } from '../components/RoutineTile';

const newRoutine = (): void => router.navigate('/routine/new');

function renderRoutine({ item }: { item: RoutineRecord }): ReactElement {
  return (
    <View style={styles.item}>
      <RoutineTile routine={item} />
    </View>
  );
}

export function RoutinesScreen(): ReactElement {
  const routines = useAgenda(({ records }) => records.routines);
  const padding = usePagePadding();
  const some = routines.length > 0;

  return (
    <Page
      list
      title="Routines"
      floating={some && <AddButton label="New routine" onPress={newRoutine} />}
    >
      <FlatList
        data={routines}
        renderItem={renderRoutine}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View style={styles.header}>
            <PhoneNotice needed={routines.some(({ enabled }) => enabled)} />
            {some ? (
              <Txt color={palette.slate}>
                Each time you open the app, they are set further ahead.
              </Txt>
            ) : (
              <Blank
                title="No routines yet"
                text="Set a trip once and be woken on the days you choose."
              >
                <Button label="New routine" icon="add" onPress={newRoutine} />
              </Blank>
            )}
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.lg },
  item: { paddingBottom: space.xl },
});
