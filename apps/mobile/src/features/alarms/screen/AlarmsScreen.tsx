import { isLive, listAlarms } from '@route-alarm/core';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { Blank } from '@/components/Blank';
import { AddButton, Button } from '@/components/Button';
import { Page, usePagePadding } from '@/components/Page';
import { PhoneNotice } from '@/components/ring/PhoneNotice';
import { PlatformNotice } from '@/components/ring/PlatformNotice';
import { startNewAlarm } from '@/components/trip/alarmDraft';
import { Txt } from '@/components/Txt';
import { useScreenAgenda } from '@/components/useScreenAgenda';
import { useClock } from '@/services/clock';
import { space } from '@/theme/tokens';
import { AlarmRow } from '../components/AlarmRow';
import { NextUp } from '../components/NextUp';

import { groupByDay, isPast, type ListLine } from '../model/listLines';

function renderLine({ item: { alarm, heading } }: ListRenderItemInfo<ListLine>): ReactElement {
  return (
    <View style={styles.line}>
      {heading !== undefined && (
        <Txt variant="title" heading={2} style={styles.heading}>
          {heading}
        </Txt>
      )}
      <AlarmRow alarm={alarm} />
    </View>
  );
}

const lineKey = ({ alarm }: ListLine): string => alarm.id;
const newAlarm = (): void => startNewAlarm();

export function AlarmsScreen(): ReactElement {
  const { records, phone } = useScreenAgenda();
  const { now, today } = useClock();
  const [showPast, setShowPast] = useState(false);
  const padding = usePagePadding();

  const { next, lines, hasPast } = useMemo(() => {
    const alarms = listAlarms(records, phone, now);
    const past = alarms.filter((alarm) => isPast(alarm, now, today)).reverse();
    const current = alarms.filter((alarm) => !isPast(alarm, now, today));
    return {
      next: current.find((alarm) => isLive(alarm, now)),
      lines: groupByDay(showPast ? [...current, ...past] : current, today),
      hasPast: past.length > 0,
    };
  }, [records, phone, now, today, showPast]);
  const hasRoutines = records.routines.some(({ enabled }) => enabled);

  const header = (
    <View style={styles.header}>
      <PhoneNotice needed={next !== undefined} />
      {next ? (
        <NextUp alarm={next} />
      ) : (
        <Blank
          title={hasRoutines || hasPast || lines.length > 0 ? 'No alarms ahead' : 'No alarms yet'}
          text={
            hasRoutines
              ? 'Your routines have no trip in the next 7 days.'
              : 'Say where you must be and when. The app works out when to wake you.'
          }
        >
          <Button label="New alarm" icon="add" onPress={newAlarm} />
        </Blank>
      )}
      {next && <PlatformNotice />}
    </View>
  );

  return (
    <Page list title="Alarms" floating={next && <AddButton label="New alarm" onPress={newAlarm} />}>
      <FlatList
        data={lines}
        keyExtractor={lineKey}
        renderItem={renderLine}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={padding}
        ListHeaderComponent={header}
        ListFooterComponent={
          hasPast ? (
            <Button
              label={showPast ? 'Hide past alarms' : 'Show past alarms'}
              kind="quiet"
              onPress={() => setShowPast(!showPast)}
            />
          ) : undefined
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
  line: { paddingTop: space.md, gap: space.md },
  heading: { marginTop: space.md },
});
