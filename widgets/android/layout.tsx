// The library calls these components outside React, where React Compiler's cache hook would throw.
'use no memo';

import type { PropsWithChildren } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  TextWidget,
  type ClickActionProps,
} from 'react-native-android-widget';

import type { IconName } from '@/components/ui/icon';
import { RADIUS, SIZE, SPACE, type Scheme } from '@/constants/tokens';
import type { WidgetContent, WidgetPalette } from '@/domain/widgets/feed';

import GoalGrid from './goal-grid';
import ItemList from './item-list';
import { getItemLinkProps, getLinkProps, type LayoutProps, type WidgetSize } from './layout-props';
import SingleGoal from './single-goal';
import SingleItem from './single-item';
import { CENTERED, FILL_PARENT, TEXT_STYLES } from './styles';
import WidgetIcon from './widget-icon';

const MIN_LIST_WIDTH = 240;

interface PageProps extends PropsWithChildren {
  readonly palette: WidgetPalette;
  readonly link: ClickActionProps;
}

interface MessageProps {
  readonly palette: WidgetPalette;
  readonly icon: IconName;
  readonly text: string;
  readonly url: string;
}

function WidgetPage({ palette, link, children }: PageProps) {
  return (
    <FlexWidget
      {...link}
      style={{
        ...FILL_PARENT,
        ...CENTERED,
        backgroundColor: palette.page,
        borderRadius: RADIUS.dialog,
      }}
    >
      {children}
    </FlexWidget>
  );
}

function MessagePage({ palette, icon, text, url }: MessageProps) {
  return (
    <WidgetPage palette={palette} link={getLinkProps(url, text)}>
      <WidgetIcon name={icon} size={SIZE.swatch} color={palette.accent} />
      <TextWidget
        text={text}
        maxLines={3}
        truncate="END"
        style={{
          ...TEXT_STYLES.message,
          marginTop: SPACE.sm,
          marginHorizontal: SPACE.md,
          color: palette.ink,
        }}
      />
    </WidgetPage>
  );
}

/** `portraitWidth` selects between one item and a list, so that rotation never switches them. */
export function renderPage(props: LayoutProps, selectedId: string | null, portraitWidth: number) {
  const { content, palette } = props;
  const { items, labels, listUrl } = content;
  if (items.length === 0) {
    return (
      <MessagePage palette={palette} icon="plus-circle" text={labels.empty} url={content.addUrl} />
    );
  }
  if (portraitWidth >= MIN_LIST_WIDTH || content.name === 'OverviewWidget') {
    return (
      <WidgetPage
        palette={palette}
        link={getLinkProps(listUrl, `${labels.title} ${content.subtitle}`)}
      >
        {content.name === 'GoalsWidget' ? <GoalGrid {...props} /> : <ItemList {...props} />}
      </WidgetPage>
    );
  }
  const item = selectedId === null ? items[0] : items.find(({ id }) => id === selectedId);
  if (!item) {
    return (
      <MessagePage
        palette={palette}
        icon="minus-circle-outline"
        text={labels.unavailable}
        url={listUrl}
      />
    );
  }
  return (
    <WidgetPage palette={palette} link={getItemLinkProps(content, item)}>
      {item.kind === 'goal' ? (
        <SingleGoal {...props} item={item} />
      ) : (
        <SingleItem {...props} item={item} />
      )}
    </WidgetPage>
  );
}

/**
 * Renders both schemes in both orientations, so that the launcher can switch without the app.
 * config/plugins/with-android-widget-patches.js draws each child of a root to its own bitmap.
 */
export function renderAndroidWidget(
  content: WidgetContent,
  { portrait, landscape }: Readonly<Record<'portrait' | 'landscape', WidgetSize>>,
  selectedId: string | null,
) {
  function renderScheme(scheme: Scheme) {
    const props = { content, scheme, palette: content.palettes[scheme] };
    return (
      <OverlapWidget>
        {renderPage({ ...props, size: portrait }, selectedId, portrait.width)}
        {renderPage({ ...props, size: landscape }, selectedId, portrait.width)}
      </OverlapWidget>
    );
  }
  return { light: renderScheme('light'), dark: renderScheme('dark') };
}
