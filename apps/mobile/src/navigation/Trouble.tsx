import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Backdrop } from '@/components/Backdrop';
import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { explain } from '@/components/feedback';
import { Remark } from '@/components/Field';
import { Txt } from '@/components/Txt';
import { agenda } from '@/services/agenda';
import { logError } from '@/services/usageLog';
import { space } from '@/theme/tokens';

/** Stands in for the whole app, so it leans on no navigator. */
function TroublePage(props: { title: string; text: string; children: ReactNode }): ReactElement {
  return (
    <Backdrop>
      <ScrollView role="main" contentContainerStyle={styles.page}>
        <Txt variant="hero" heading={1}>
          Route Alarm
        </Txt>
        <Blank tone="firm" {...props} />
      </ScrollView>
    </Backdrop>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    logError(error);
    SplashScreen.hide();
  }, [error]);
  return (
    <TroublePage
      title="Something went wrong"
      text="Your alarms are saved, and the reminders that were set are still set."
    >
      <Button label="Try again" onPress={() => void retry()} />
    </TroublePage>
  );
}

export function UnreadableScreen({ reason }: { reason: string }): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const [failure, setFailure] = useState<string>();
  const attempt = (work: Promise<void>): void =>
    void work.catch((error: unknown) => setFailure(`That did not work. ${explain(error)}`));

  return confirming ? (
    <TroublePage
      title="Start afresh?"
      text="The app starts empty and cancels every reminder. The old data is set aside, not erased."
    >
      <Remark error={failure} />
      <Button label="Go back" onPress={() => setConfirming(false)} />
      <Button
        label="Yes, start afresh"
        kind="danger"
        onPress={() => attempt(agenda.startAfresh())}
      />
    </TroublePage>
  ) : (
    <TroublePage
      title="Your alarms can’t be opened"
      text={`${reason} Nothing was erased, and the reminders that were set will still ring.`}
    >
      <Remark error={failure} />
      <Button label="Try again" onPress={() => attempt(agenda.refresh())} />
      <Button label="Start afresh" kind="danger" onPress={() => setConfirming(true)} />
    </TroublePage>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingVertical: 64,
  },
});
