import type { WidgetFamily } from 'expo-widgets';
import { createElement, type ElementType, type ReactNode } from 'react';

import type { Scheme } from '@/constants/tokens';
import type { WidgetContent } from '@/domain/widgets/feed';
import { renderIosWidget } from '@/widgets/ios/layout';

import { MODIFIERS } from './swift-ui-modifiers';
import { NowContext, VIEWS } from './swift-ui-views';

interface Props {
  readonly content: WidgetContent;
  readonly family: WidgetFamily;
  readonly scheme: Scheme;
  readonly titleQuery: string;
  readonly now: number;
}

/** Flattens the children as the widget runtime does, so that they need no keys. */
function createView(type: ElementType, props: { children?: unknown }) {
  return createElement(type, props, ...([props.children].flat(Infinity) as ReactNode[]));
}

/** Babel has compiled `renderIosWidget` to source text, which is evaluated against DOM views. */
function evaluateLayout(): typeof renderIosWidget {
  const jsxRuntime = { _jsx: createView, _jsxs: createView, _jsxDEV: createView, _jsxFileName: '' };
  const scope = { ...VIEWS, ...MODIFIERS, ...jsxRuntime };
  return new Function(...Object.keys(scope), `return (${renderIosWidget})`)(
    ...Object.values(scope),
  );
}

const renderLayout = evaluateLayout();

export default function IosPreview({ content, family, scheme, titleQuery, now }: Props) {
  const context = {
    date: new Date(now),
    widgetFamily: family,
    colorScheme: scheme,
    configuration: { titleQuery },
  };
  return <NowContext value={now}>{renderLayout({ content }, context)}</NowContext>;
}
