import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import ActionSheet, { type MenuAction } from './action-sheet';
import Icon from './icon';
import Text from './text';
import Touch from './touch';

const ACTION_WIDTH = 72;

export interface SwipeAction extends MenuAction {
  readonly tone?: 'accent' | 'danger';
}

interface Props {
  /** The one sentence that a screen reader says. */
  readonly label: string;
  /** Heads the menu of actions that a long press opens. */
  readonly title: string;
  readonly actions: readonly SwipeAction[];
  /** Offered to a screen reader and in the menu, but not revealed by a swipe. */
  readonly moreActions?: readonly MenuAction[];
  readonly onPress: () => void;
  /** Buttons of the row's own, positioned absolutely over it so that they stay separate targets. */
  readonly controls?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  /** Usually a `Page`. */
  readonly children: ReactNode;
}

type RowRef = RefObject<SwipeableMethods | null>;
let lastOpened: RowRef | undefined;

/** A recycling list calls this on scroll, or the open row would be reused for another item. */
export function closeOpenSwipeRow(): void {
  lastOpened?.current?.close();
  lastOpened = undefined;
}

function closeOthers(row: RowRef) {
  if (lastOpened !== row) lastOpened?.current?.close();
  lastOpened = row;
}

function ActionTile({ label, icon, tone, onPress }: SwipeAction) {
  const { colors } = useTheme();
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors[tone ?? 'muted'] }]}
    >
      {icon && <Icon name={icon} tone="onAccent" />}
      <Text variant="tiny" tone="onAccent" centered maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touch>
  );
}

/** A tappable row whose actions a swipe to the left reveals. */
export default function SwipeRow(props: Props) {
  const { label, title, actions, moreActions = [], onPress, controls, style, children } = props;
  const row = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const allActions = [...actions, ...moreActions];

  const choose = (action: SwipeAction) => {
    row.current?.close();
    action.onPress();
  };

  return (
    <Swipeable
      ref={row}
      enabled={actions.length > 0}
      overshootRight={false}
      containerStyle={[styles.row, style]}
      onSwipeableOpenStartDrag={() => {
        closeOthers(row);
        setSwiped(true);
      }}
      // A mouse ends its swipe with a click, which must still find the row swiped.
      onSwipeableClose={() => setTimeout(() => setSwiped(false))}
      renderRightActions={() => (
        // The tray has its width from the start; its tiles are made only once a swipe begins.
        <View style={[styles.tray, { width: actions.length * ACTION_WIDTH }]}>
          {swiped &&
            actions.map((action) => (
              <ActionTile key={action.label} {...action} onPress={() => choose(action)} />
            ))}
        </View>
      )}
    >
      <Touch
        aria-label={label}
        accessibilityActions={allActions.map(({ label: name }) => ({ name, label: name }))}
        onAccessibilityAction={({ nativeEvent }) =>
          allActions.find((action) => action.label === nativeEvent.actionName)?.onPress()
        }
        onPress={() => swiped || onPress()}
        onLongPress={allActions.length > 0 ? () => setMenuOpen(!swiped) : undefined}
        style={styles.face}
      >
        {children}
      </Touch>
      {controls}
      {menuOpen && (
        <ActionSheet title={title} actions={allActions} onDismiss={() => setMenuOpen(false)} />
      )}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // A page's shadow falls outside it.
  row: { overflow: 'visible' },
  face: { userSelect: 'none' },
  tray: { flexDirection: 'row' },
  tile: {
    flex: 1,
    marginLeft: SPACE.xs,
    gap: SPACE.xxs,
    borderRadius: RADIUS.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
