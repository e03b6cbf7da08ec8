import type { WidgetFamily } from 'expo-widgets';
import { createElement, type ElementType, type ReactNode } from 'react';

import type { Scheme } from '@/constants/tokens';
import type { CheckInRequest, WidgetChoice, WidgetContent } from '@/domain/widgets/feed';
import type { MomentActivity } from '@/domain/widgets/live-activity';
import { renderIosWidget } from '@/widgets/ios/layout';
import { renderMomentActivity } from '@/widgets/ios/live-activity';

import { MODIFIERS } from './swift-ui-modifiers';
import { NowContext, PressContext, VIEWS } from './swift-ui-views';

interface Props {
  readonly content: WidgetContent;
  readonly family: WidgetFamily;
  readonly scheme: Scheme;
  readonly choice: WidgetChoice | undefined;
  readonly onCheckIn: (request: CheckInRequest) => void;
  readonly now: number;
}

/** Flattens the children as the widget runtime does, so that they need no keys. */
function createView(type: ElementType, props: { children?: unknown }) {
  return createElement(type, props, ...([props.children].flat(Infinity) as ReactNode[]));
}

/** Babel has compiled `layout` to source text, which is evaluated against DOM views. */
function evaluateLayout<Layout>(layout: Layout): Layout {
  const jsxRuntime = { _jsx: createView, _jsxs: createView, _jsxDEV: createView, _jsxFileName: '' };
  const scope = { ...VIEWS, ...MODIFIERS, ...jsxRuntime };
  return new Function(...Object.keys(scope), `return (${layout})`)(...Object.values(scope));
}

const renderLayout = evaluateLayout(renderIosWidget);
const renderActivity = evaluateLayout(renderMomentActivity);

export function LiveActivityPreview({ activity, now }: { activity: MomentActivity; now: number }) {
  const { banner } = renderActivity(activity, {
    colorScheme: 'dark',
    isStale: now >= activity.targetAt,
  });
  return <NowContext value={now}>{banner}</NowContext>;
}

export default function IosPreview({ content, family, scheme, choice, now, onCheckIn }: Props) {
  const context = {
    date: new Date(now),
    widgetFamily: family,
    colorScheme: scheme,
    configuration: { titleQuery: choice?.id, choiceJson: JSON.stringify(choice) },
  };
  return (
    <NowContext value={now}>
      <PressContext value={({ taps }) => taps.forEach(onCheckIn)}>
        {renderLayout({ content }, context)}
      </PressContext>
    </NowContext>
  );
}
