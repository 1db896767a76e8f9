import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/theme/tokens';
import { Card, Inline } from '../Card';
import { Toggle } from '../Toggle';
import { Txt } from '../Txt';
import { PrepSlider } from './PrepSlider';
import type { DraftProps } from './tripDraft';

export function PrepCard({ draft, onChange }: DraftProps): ReactElement {
  return (
    <Card style={styles.card}>
      <PrepSlider
        label="Preparation minutes"
        text={draft.prepText}
        onChange={(prepText) => onChange({ prepText })}
      />
      <Inline>
        <View style={styles.words}>
          <Txt variant="strong">1.5x mode</Txt>
          <Txt variant="caption" color={palette.slate}>
            Half as long again, for slow starts
          </Txt>
        </View>
        <Toggle
          label="1.5x mode"
          on={draft.slowMode}
          onChange={(slowMode) => onChange({ slowMode })}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 }, words: { flex: 1 } });
