import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment } from 'expo-widgets';

import type { MomentActivity } from '@/domain/widgets/live-activity';

declare const { HStack, Image, Spacer, Text }: typeof Views;
declare const {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
}: typeof Modifiers;

/** Compiled to a string, with the same restrictions as `renderIosWidget`. */
export function renderMomentActivity(activity: MomentActivity, context: LiveActivityEnvironment) {
  'widget';
  const { palette } = activity;

  function renderIcon(size: number) {
    return <Image systemName="hourglass" size={size} color={palette.accent} />;
  }

  // A timer takes all the width that it is offered.
  function renderTimer(size: number, width: number) {
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(palette.accent),
      lineLimit(1),
      minimumScaleFactor(0.6),
      multilineTextAlignment('trailing'),
      frame({ width, alignment: 'trailing' }),
    ];
    // The stale date is the target.
    if (context.isStale) return <Text modifiers={modifiers}>{activity.reachedText}</Text>;
    const interval = { lower: new Date(activity.updatedAt), upper: new Date(activity.targetAt) };
    return <Text timerInterval={interval} modifiers={modifiers} />;
  }

  function renderRow(modifiers: ReturnType<typeof padding>[]) {
    return (
      <HStack spacing={12} modifiers={modifiers}>
        {renderIcon(20)}
        <Text
          modifiers={[
            font({ size: 16, weight: 'bold' }),
            foregroundStyle(palette.ink),
            lineLimit(2),
          ]}
        >
          {activity.title}
        </Text>
        <Spacer minLength={0} />
        {renderTimer(28, 116)}
      </HStack>
    );
  }

  return {
    banner: renderRow([
      padding({ vertical: 14, horizontal: 16 }),
      activityBackgroundTint(palette.page),
    ]),
    compactLeading: renderIcon(14),
    compactTrailing: renderTimer(14, 58),
    minimal: renderIcon(14),
    expandedBottom: renderRow([padding({ horizontal: 8 })]),
  };
}
