import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FormContent from '@/components/ui/form/form-content';
import Text from '@/components/ui/text';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { usePressGuard } from '@/hooks/use-press-guard';
import { useAppStore } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { noticeStore } from '@/stores/notice-store';

import { useDialogRegistration } from './dialog-host';

const WINDOW_WIDTH_FRACTION = 0.9;

interface Props {
  readonly title: string;
  /** For content that needs more than the usual share of a narrow window. */
  readonly minWidth?: number;
  readonly onDismiss: () => void;
  /** Rendered through a portal, so a text field's state must be held inside `children`. */
  readonly children: ReactNode;
}

/** Open for as long as it is mounted. */
export default function Dialog({ title, minWidth = 0, onDismiss, children }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const padding = useIsNarrowLayout() ? SPACE.lg : SPACE.xl;
  const scrollRef = useRef<ScrollView>(null);
  const acceptPress = usePressGuard();
  useDialogRegistration();

  // Notices are drawn above dialogs, so an earlier one could put its Undo over a button.
  const hideActionNotice = useAppStore(noticeStore, (state) => state.hideActionNotice);
  useEffect(() => hideActionNotice(), [hideActionNotice]);

  // In points, because on iOS Paper splits relative sizes between two nested views.
  const marginBottom = Math.max(insets.bottom, keyboardHeight);
  const width = Math.max(minWidth, Math.min(windowSize.width * WINDOW_WIDTH_FRACTION, SIZE.dialog));
  const maxHeight = windowSize.height - insets.top - marginBottom - 2 * SPACE.lg;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => acceptPress() && onDismiss()}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={{ marginBottom }}
        contentContainerStyle={[
          styles.dialog,
          { width, backgroundColor: colors.page, borderColor: colors.rule },
        ]}
      >
        <ScrollView
          ref={scrollRef}
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          style={[styles.scroll, { maxHeight }]}
        >
          <FormContent scrollRef={scrollRef} style={[styles.content, { padding }]}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </FormContent>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: RADIUS.dialog, borderWidth: SIZE.line },
  scroll: { flexGrow: 0 },
  content: { gap: SPACE.md },
});
