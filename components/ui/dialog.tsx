import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { RADIUS, SIZE, SPACE } from '@/constants/tokens';

import Text from './text';

interface Props {
  readonly title: string;
  readonly onDismiss: () => void;
  /** Drawn at the root of the app, so a field's state belongs in a component among these. */
  readonly children: ReactNode;
}

/** Open for as long as it is mounted. */
export default function Dialog({ title, onDismiss, children }: Props) {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <Portal>
      <PaperDialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, { marginBottom: keyboardHeight + SPACE.lg }]}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: SIZE.dialog,
    alignSelf: 'center',
    flexShrink: 1,
    marginTop: SPACE.lg,
    borderRadius: RADIUS.dialog,
  },
  scroll: { marginTop: 0 },
  content: { padding: SPACE.xl, gap: SPACE.md },
});
