import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import type { PlayState } from './scene-props';

const LOOP_DEFAULTS: CSSStyle<ViewStyle> = {
  // Lets the launch or the screen transition finish first.
  animationDelay: '1s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface Props {
  /** Animates only `transform` and `opacity`, starting from their values in `style`. */
  readonly animation: CSSStyle<ViewStyle>;
  readonly playState: PlayState;
  readonly style: ViewStyle;
  readonly children?: ReactNode;
}

/** An absolutely positioned layer whose animation loops without running any JavaScript. */
export default function LoopingLayer({ animation, playState, style, children }: Props) {
  if (playState === 'static') return <View style={[styles.layer, style]}>{children}</View>;
  return (
    <Animated.View
      style={[
        styles.layer,
        style,
        { ...LOOP_DEFAULTS, ...animation, animationPlayState: playState },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
