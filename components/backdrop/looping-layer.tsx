import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import { useAppStore } from '@/hooks/use-services';
import { idleStore } from '@/stores/idle-store';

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

function AnimatedLayer({ animation, playState, style, children }: Props) {
  // Reanimated commits on every frame of a CSS animation, which keeps the phone from idling.
  const isIdle = useAppStore(idleStore, (state) => state.isIdle);
  const isRunning = playState === 'running' && !isIdle;
  return (
    <Animated.View
      style={[
        styles.layer,
        style,
        { ...LOOP_DEFAULTS, ...animation, animationPlayState: isRunning ? 'running' : 'paused' },
      ]}
    >
      {children}
    </Animated.View>
  );
}

/** An absolutely positioned layer whose animation loops while the app is in use. */
export default function LoopingLayer(props: Props) {
  if (props.playState !== 'static') return <AnimatedLayer {...props} />;
  return <View style={[styles.layer, props.style]}>{props.children}</View>;
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
