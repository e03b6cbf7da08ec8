'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { SIZE, SPACE } from '@/constants/tokens';

import GoalRing from './goal-ring';
import type { ItemProps } from './layout-props';
import { CENTERED, FILL_PARENT, TEXT_STYLES } from './styles';

const RING_SCALE = 0.48;

export default function SingleGoal(props: ItemProps) {
  const { item, palette, size } = props;
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...CENTERED, padding: SPACE.sm }}>
      <GoalRing {...props} diameter={Math.min(SIZE.emblem, Math.round(size.height * RING_SCALE))} />
      <TextWidget
        text={item.title}
        maxLines={1}
        truncate="END"
        style={{ ...TEXT_STYLES.bold, marginTop: SPACE.xs, color: palette.ink }}
      />
      <TextWidget
        text={item.valueText.toUpperCase()}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={{ ...TEXT_STYLES.caption, color: palette.muted }}
      />
    </FlexWidget>
  );
}
