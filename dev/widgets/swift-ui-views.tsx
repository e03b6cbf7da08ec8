// DOM approximations of the SwiftUI views that the iOS layout uses.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { createContext, use, type PropsWithChildren } from 'react';

import { iconNamed } from '@/components/ui/icon';
import { SF_SYMBOLS } from '@/constants/sf-symbols';
import { countMoment } from '@/domain/moments/countdown';
import type { PendingTap } from '@/domain/widgets/feed';

import { getClickProps, getColdStartProps } from './click-props';
import FittedText from './fitted-text';
import { mergeModifiers, type Modifier } from './swift-ui-modifiers';

const ALIGNMENTS = {
  center: 'center',
  top: 'start',
  leading: 'start',
  trailing: 'end',
  firstTextBaseline: 'baseline',
};

const SYMBOL_ICONS: Record<string, string> = {
  ...Object.fromEntries(Object.entries(SF_SYMBOLS).map(([icon, symbol]) => [symbol, icon])),
  checkmark: 'check',
  'checkmark.circle.fill': 'check-circle',
  'plus.circle.fill': 'plus-circle',
  magnifyingglass: 'magnify',
  pin: 'pin-outline',
  plus: 'plus',
};

interface ViewProps extends PropsWithChildren {
  readonly modifiers?: readonly Modifier[];
}

interface StackProps extends ViewProps {
  readonly spacing?: number;
  readonly alignment?: keyof typeof ALIGNMENTS;
}

interface TextProps extends ViewProps {
  readonly date?: Date;
  readonly timerInterval?: { readonly upper: Date };
}

interface ImageProps extends ViewProps {
  readonly systemName?: string;
  readonly uiImage?: string;
  readonly size?: number;
  readonly color?: string;
}

/** The instant, in epoch milliseconds, from which timers count. */
export const NowContext = createContext(0);

/** Receives the props that a button's handler returns. */
export const PressContext = createContext((_props: { taps: PendingTap[] }) => {});

function formatTimer({ date, timerInterval }: TextProps, now: number, locale?: string) {
  const target = date ?? timerInterval?.upper;
  if (!target) return null;
  const { days, clock } = countMoment({ targetAt: target.toISOString() }, now);
  const hours = Number(clock.slice(0, 2));
  if (timerInterval) return `${days * 24 + hours}${clock.slice(2)}`;
  const formatUnit = (value: number, unit: string) =>
    value.toLocaleString(locale, { style: 'unit', unit });
  return `${formatUnit(days, 'day')} ${formatUnit(hours, 'hour')}`;
}

function Stack({
  className,
  spacing = 8,
  alignment = 'center',
  modifiers,
  children,
}: StackProps & { readonly className: string }) {
  const { url, ...style } = mergeModifiers(modifiers);
  return (
    <div
      className={className}
      style={{ gap: spacing, alignItems: ALIGNMENTS[alignment], ...style }}
      {...(url && getColdStartProps(url))}
    >
      {children}
    </div>
  );
}

function Text(props: TextProps) {
  const { url, locale, lineLimit, minScale, ...style } = mergeModifiers(props.modifiers);
  const text = formatTimer(props, use(NowContext), locale) ?? String(props.children);
  const label = <FittedText text={text} style={style} maxLines={lineLimit} minScale={minScale} />;
  return url ? <Link destination={url}>{label}</Link> : label;
}

function Link({ destination, children }: ViewProps & { readonly destination: string }) {
  return (
    <div className="link" {...getColdStartProps(destination)}>
      {children}
    </div>
  );
}

function ProgressView({ value, modifiers }: ViewProps & { readonly value: number }) {
  const { color } = mergeModifiers(modifiers);
  const background = `conic-gradient(${color} ${value}turn, ${color}40 0)`;
  return <div className="progress-ring" style={{ background }} />;
}

function Button({
  onPress,
  children,
}: ViewProps & { readonly onPress: () => { taps: PendingTap[] } }) {
  const handleResult = use(PressContext);
  return <div {...getClickProps('button', () => handleResult(onPress()))}>{children}</div>;
}

function Image({ systemName = '', uiImage, size = 24, color = 'white', modifiers }: ImageProps) {
  const style = mergeModifiers(modifiers);
  if (uiImage) return <img alt="" src={uiImage} style={style} />;
  return (
    <div className="symbol" style={style}>
      <MaterialCommunityIcons
        aria-hidden
        name={iconNamed(SYMBOL_ICONS[systemName] ?? '')}
        size={size + 2}
        color={color}
      />
    </div>
  );
}

export const VIEWS = {
  Button,
  Image,
  Text,
  Link,
  ProgressView,
  HStack: (props: StackProps) => <Stack {...props} className="h-stack" />,
  VStack: (props: StackProps) => <Stack {...props} className="v-stack" />,
  ZStack: (props: StackProps) => <Stack {...props} className="z-stack" />,
  Spacer: () => <div className="spacer" />,
  AccessoryWidgetBackground: () => <div className="accessory-background" />,
  Rectangle: ({ modifiers }: ViewProps) => (
    <div className="rectangle" style={mergeModifiers(modifiers)} />
  ),
  Circle: ({ modifiers }: ViewProps) => (
    <div className="circle" style={mergeModifiers(modifiers)} />
  ),
};
