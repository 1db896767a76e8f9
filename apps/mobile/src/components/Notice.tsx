import type { Tone } from '@route-alarm/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, tones } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface NoticeProps {
  tone: Tone;
  title: string;
  text?: string;
  icon?: IconName;
  /** The buttons that put it right. */
  children?: ReactNode;
}

export function Notice({ tone, title, text, icon, children }: NoticeProps): ReactElement {
  const look = tones[tone];
  const calm = tone === 'gentle';
  return (
    <View role={calm ? undefined : 'alert'} style={[styles.notice, { backgroundColor: look.tint }]}>
      <View style={styles.line}>
        <Icon name={icon ?? (calm ? 'information-circle' : 'alert-circle')} color={look.text} />
        <View style={styles.words}>
          <Txt variant="strong" color={look.text}>
            {title}
          </Txt>
          {text !== undefined && <Txt>{text}</Txt>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.lg, gap: space.md, borderRadius: corner.lg },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
