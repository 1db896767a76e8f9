import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Blank } from '@/components/Blank';
import { AddButton, Button } from '@/components/Button';
import { openScreen } from '@/components/links';
import { Page, usePagePadding } from '@/components/Page';
import { PhoneNotice } from '@/components/ring/PhoneNotice';
import { PlatformNotice } from '@/components/ring/PlatformNotice';
import { Txt } from '@/components/Txt';
import { useScreenAgenda } from '@/components/useScreenAgenda';
import { palette, space } from '@/theme/tokens';
import { RoutineTile } from '../components/RoutineTile';

const newRoutine = (): void => openScreen('routine');

export function RoutinesScreen(): ReactElement {
  const { records, phone } = useScreenAgenda();
  const { routines } = records;
  const padding = usePagePadding();
  const running = routines.some(({ enabled }) => enabled);
  const some = routines.length > 0;

  return (
    <Page
      list
      title="Routines"
      floating={some && <AddButton label="New routine" onPress={newRoutine} />}
    >
      <FlatList
        data={routines}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <RoutineTile routine={item} records={records} phone={phone} />
          </View>
        )}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View style={styles.header}>
            <PhoneNotice needed={running} />
            {running && <PlatformNotice />}
            {some ? (
              <Txt color={palette.slate}>
                Each time you open the app, it sets your routines’ reminders further ahead.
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
