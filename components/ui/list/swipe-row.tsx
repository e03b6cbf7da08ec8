import { use, useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import ActionSheet, { type MenuAction } from '@/components/ui/dialog/action-sheet';
import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import { SwipeControllerContext } from './swipe-area';
import Swipeable from './swipeable';

const ACTION_WIDTH = 72;

export interface SwipeAction extends MenuAction {
  readonly tone?: 'accent' | 'danger';
}

interface Props {
  /** The accessibility label of the whole row. */
  readonly label: string;
  /** The title of the long-press menu. */
  readonly title: string;
  readonly actions: readonly SwipeAction[];
  /** Offered to a screen reader and in the menu, but not revealed by a swipe. */
  readonly moreActions?: readonly MenuAction[];
  readonly isSelected?: boolean;
  readonly onPress: () => void;
  /** Buttons positioned absolutely over the row, so that they stay separate touch targets. */
  readonly controls?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  /** Usually a `Page`. */
  readonly children: ReactNode;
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

/** Lists destructive actions last, and tints only those. */
function buildMenuActions(actions: readonly MenuAction[]): MenuAction[] {
  const destructiveActions = actions.filter(({ tone }) => tone === 'danger');
  const otherActions = actions.filter(({ tone }) => tone !== 'danger');
  return [...otherActions.map((action) => ({ ...action, tone: undefined })), ...destructiveActions];
}

/** A tappable row whose actions a swipe to the left reveals. */
export default function SwipeRow(props: Props) {
  const { label, title, actions, moreActions = [], onPress, controls, style, children } = props;
  const swipeController = use(SwipeControllerContext);
  const [isSwiped, setSwiped] = useState(false);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const allActions = buildMenuActions([...actions, ...moreActions]);

  const runSwipeAction = (action: SwipeAction) => {
    swipeController?.closeOpenRow();
    action.onPress();
  };

  return (
    <Swipeable
      actionsWidth={actions.length * ACTION_WIDTH}
      isSwiped={isSwiped}
      onSwipedChange={setSwiped}
      renderActions={() =>
        actions.map((action) => (
          <ActionTile key={action.label} {...action} onPress={() => runSwipeAction(action)} />
        ))
      }
      style={style}
    >
      <Touch
        aria-label={label}
        accessibilityState={{ selected: props.isSelected }}
        accessibilityActions={allActions.map(({ label: name }) => ({ name, label: name }))}
        onAccessibilityAction={({ nativeEvent }) =>
          allActions.find((action) => action.label === nativeEvent.actionName)?.onPress()
        }
        onPress={() => {
          if (!isSwiped) onPress();
        }}
        onLongPress={allActions.length > 0 ? () => setMenuOpen(!isSwiped) : undefined}
      >
        {children}
      </Touch>
      {controls}
      {isMenuOpen && (
        <ActionSheet title={title} actions={allActions} onDismiss={() => setMenuOpen(false)} />
      )}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    marginLeft: SPACE.xs,
    gap: SPACE.xxs,
    borderRadius: RADIUS.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
