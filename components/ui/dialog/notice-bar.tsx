import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal, Snackbar, useTheme as usePaperTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useIsAppLocked } from '@/hooks/lock/use-app-lock';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePressGuard } from '@/hooks/use-press-guard';
import { useAppStore } from '@/hooks/use-services';
import { useTextScale } from '@/hooks/use-text-scale';
import { noticeStore, type Notice } from '@/stores/notice-store';
import { touchStore } from '@/stores/touch-store';

const SHOWN_FOR_MS = 7000;
const MIN_BOTTOM_OFFSET = SIZE.tabBar + SIZE.addButton + SPACE.lg;
const TOP_BAR_HEIGHT = SIZE.touch + 2 * SPACE.sm;
/** The height of a notice and of a control beside it, at the default text size. */
const TOUCH_CLEARANCE = 3 * SIZE.row;

/** Above the keyboard, tab bar and add button, or under the top bar to avoid the last touch. */
function useNoticePosition({ isAtTop }: Notice) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const clearance = TOUCH_CLEARANCE * useTextScale();
  const [lastTouch] = useState(useAppStore(touchStore, (state) => state.getLastTouch));

  const bottom = Math.max(MIN_BOTTOM_OFFSET, keyboardHeight);
  const top = Math.max(insets.top, SPACE.lg) + TOP_BAR_HEIGHT;
  const bottomEdge = windowHeight - insets.bottom - bottom;
  const coveredFrom = Math.max(bottomEdge - clearance, (top + bottomEdge) / 2);
  const wouldCoverTouch = lastTouch !== undefined && lastTouch.pageY > coveredFrom;
  return isAtTop || wouldCoverTouch ? ({ top, bottom: 'auto' } as const) : { bottom };
}

function NoticeSnackbar({ notice }: { readonly notice: Notice }) {
  const { subject, message, action } = notice;
  const dismiss = useAppStore(noticeStore, (state) => state.dismiss);
  const isHidden = useAppStore(noticeStore, (state) => state.hiddenNotice === notice);
  const { inversePrimary } = usePaperTheme().colors;
  const position = useNoticePosition(notice);
  const acceptPress = usePressGuard();
  useAnnouncement(subject ? `${subject}\n${message}` : message);

  function runAction() {
    dismiss(notice);
    action?.onPress();
  }

  return (
    <Snackbar
      visible
      testID="notice"
      duration={SHOWN_FOR_MS}
      onDismiss={() => dismiss(notice)}
      wrapperStyle={[styles.place, position, isHidden && styles.hidden]}
      style={styles.bar}
    >
      <View style={styles.content}>
        {/* The bar can cover a button, so a tap removes it. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          hitSlop={SPACE.lg}
          onPress={() => acceptPress() && dismiss(notice)}
          style={styles.texts}
        >
          {subject ? (
            <Text variant="smallLabel" tone="page" numberOfLines={1}>
              {subject}
            </Text>
          ) : null}
          <Text variant="small" tone="page">
            {message}
          </Text>
        </Pressable>
        {/* Snackbar's own `action` would dismiss the notice on a rejected second tap. */}
        {action && (
          <Touch aria-label={action.label} onPress={runAction} style={styles.action}>
            <Text variant="smallLabel" centered style={{ color: inversePrimary }}>
              {action.label}
            </Text>
          </Touch>
        )}
      </View>
    </Snackbar>
  );
}

/** Shows what `useNotice` says. Mount it once. */
export default function NoticeBar() {
  const { notice, shown, clearNotice } = useAppStore(noticeStore, (notices) => notices);
  const isAppLocked = useIsAppLocked();
  // The store outlives an Android activity, and the next one may start days later.
  useEffect(() => clearNotice, [clearNotice]);
  if (!notice || isAppLocked) return null;
  return (
    <Portal key={shown}>
      <NoticeSnackbar notice={notice} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: SIZE.column, alignSelf: 'center' },
  hidden: { display: 'none' },
  bar: { borderRadius: RADIUS.page, marginHorizontal: SPACE.lg },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
  action: {
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    maxWidth: '50%',
    marginVertical: -SPACE.md,
    paddingHorizontal: SPACE.xs,
    justifyContent: 'center',
  },
});
