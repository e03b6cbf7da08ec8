// DOM approximations of the SwiftUI views that the iOS layout uses.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { createContext, use, type PropsWithChildren } from 'react';

import { countMoment } from '@/domain/moments/countdown';

import { getColdStartProps } from './click-props';
import FittedText from './fitted-text';
import { mergeModifiers, type Modifier } from './swift-ui-modifiers';

const ALIGNMENTS = {
  center: 'center',
  top: 'start',
  leading: 'start',
  trailing: 'end',
  firstTextBaseline: 'baseline',
};

const SYMBOL_ICONS = {
  calendar: 'calendar-month-outline',
  hourglass: 'timer-sand',
  circle: 'circle-outline',
  'checkmark.circle.fill': 'check-circle',
  'plus.circle.fill': 'plus-circle',
  magnifyingglass: 'magnify',
  pin: 'pin-outline',
  plus: 'plus',
} as const;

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

interface ImageProps {
  readonly systemName: keyof typeof SYMBOL_ICONS;
  readonly size?: number;
  readonly color?: string;
}

/** The instant, in epoch milliseconds, from which timers count. */
export const NowContext = createContext(0);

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
  return (
    <div className="progress" style={mergeModifiers(modifiers)}>
      <div style={{ width: `${value * 100}%` }} />
    </div>
  );
}

export const VIEWS = {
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
  Image: ({ systemName, size = 24, color = 'white' }: ImageProps) => (
    <MaterialCommunityIcons
      aria-hidden
      name={SYMBOL_ICONS[systemName]}
      size={size + 2}
      color={color}
    />
  ),
};
