import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS, corner, palette, size, space } from '@/theme/tokens';
import { IconButton } from './Button';
import { Inline } from './Card';
import { Dialog } from './Dialog';
import { Later } from './Later';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** It holds typed text, so a stray tap outside does not close it. */
  dirty?: boolean;
  /** It has slid into place. */
  onOpened?: () => void;
  children: ReactNode;
}

const SLIDE = { duration: MOTION_MS };

export function Sheet({ title, onClose, dirty, onOpened, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Dialog title={title} onClose={onClose}>
      <View style={styles.scrim} />
      {/* The sheet starts off screen, so the dimming alone answers the tap. */}
      <Later>
        <GestureHandlerRootView>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              disabled={dirty}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.column}>
              <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animationConfigs={SLIDE}
                onChange={onOpened}
                topInset={insets.top + space.lg}
                // Otherwise its frame clips, and a browser scrolls that frame to whatever takes focus.
                detached
                handleComponent={null}
                backgroundComponent={null}
                // Dragging belongs to the wheels inside.
                enableContentPanningGesture={false}
              >
                <BottomSheetScrollView style={styles.sheet} keyboardShouldPersistTaps="handled">
                  <View style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
                    <Inline>
                      <Txt variant="section" heading={1} style={styles.title}>
                        {title}
                      </Txt>
                      <IconButton label="Close" icon="close" onPress={onClose} />
                    </Inline>
                    {children}
                  </View>
                </BottomSheetScrollView>
              </BottomSheet>
            </View>
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </Later>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    backgroundColor: palette.white,
  },
  content: { paddingHorizontal: space.gutter, paddingTop: space.md, gap: space.md },
  title: { flex: 1 },
});
