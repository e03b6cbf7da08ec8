import { Pressable, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';

import Text from '@/components/ui/text';
import { getScaledType } from '@/constants/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppStore } from '@/hooks/use-services';
import { useTextScale } from '@/hooks/use-text-scale';
import { noticeStore } from '@/stores/notice-store';

const SHOWN_FOR_MS = 7000;
const MIN_BOTTOM_OFFSET = SIZE.tabBar + SIZE.addButton + SPACE.lg;

function NoticeText({ message }: { readonly message: string }) {
  useAnnouncement(message);
  return (
    <Text variant="small" tone="page">
      {message}
    </Text>
  );
}

/** Shows what `useNotice` says, above the keyboard, the tab bar and the add button. Mount it once. */
export default function NoticeBar() {
  const { notice, shown, dismiss } = useAppStore(noticeStore, (notices) => notices);
  const labelStyle = getScaledType('smallLabel', useTextScale());
  const keyboardHeight = useKeyboardState(({ height }) => height);
  if (!notice) return null;
  const actionProps = { labelStyle, contentStyle: styles.action, maxFontSizeMultiplier: 1 };
  return (
    <Portal key={shown}>
      <Snackbar
        visible
        duration={SHOWN_FOR_MS}
        action={notice.action && { ...notice.action, ...actionProps }}
        onDismiss={() => dismiss(notice)}
        wrapperStyle={[styles.place, { bottom: Math.max(MIN_BOTTOM_OFFSET, keyboardHeight) }]}
        style={styles.bar}
      >
        {/* The bar can cover a button, so a tap removes it. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          hitSlop={SPACE.lg}
          onPress={() => dismiss(notice)}
        >
          <NoticeText message={notice.message} />
        </Pressable>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: SIZE.column, alignSelf: 'center' },
  bar: { borderRadius: RADIUS.page, marginHorizontal: SPACE.lg },
  action: { minHeight: SIZE.touch },
});
