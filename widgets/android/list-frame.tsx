'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { SIZE, SPACE } from '@/constants/tokens';

import type { LayoutProps } from './layout-props';
import { FILL_ROW, PAGE_PADDING, TEXT_STYLES } from './styles';

export const HEADER_HEIGHT = 38;
export const FOOTER_HEIGHT = 24;
export const PAGE_MARGINS = { width: 'match_parent', marginHorizontal: PAGE_PADDING } as const;

export function Header({ content, palette }: LayoutProps) {
  return (
    <FlexWidget style={{ ...PAGE_MARGINS, height: HEADER_HEIGHT, justifyContent: 'flex-end' }}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={FILL_ROW}>
          <TextWidget
            text={content.labels.title}
            maxLines={1}
            allowFontScaling={false}
            style={{ ...TEXT_STYLES.bold, color: palette.ink }}
          />
        </FlexWidget>
        <TextWidget
          text={content.subtitle.toUpperCase()}
          maxLines={1}
          allowFontScaling={false}
          style={{ ...TEXT_STYLES.caption, color: palette.muted }}
        />
      </FlexWidget>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: SIZE.headingRule,
          marginTop: SPACE.xs,
          backgroundColor: palette.accent,
        }}
      />
    </FlexWidget>
  );
}

export function Footer({
  content,
  palette,
  hiddenCount,
}: LayoutProps & { readonly hiddenCount: number }) {
  return (
    <TextWidget
      text={content.labels.more.replace('#', String(hiddenCount))}
      allowFontScaling={false}
      style={{
        ...TEXT_STYLES.footer,
        ...PAGE_MARGINS,
        height: FOOTER_HEIGHT,
        color: palette.muted,
      }}
    />
  );
}
