import type { ClickActionProps } from 'react-native-android-widget';

import type { Scheme } from '@/constants/tokens';
import type {
  CheckInRequest,
  WidgetContent,
  WidgetItem,
  WidgetPalette,
} from '@/domain/widgets/feed';
import { CHECK_IN_ACTION } from '@/services/widgets/check-in';

/** In density-independent pixels. */
export interface WidgetSize {
  readonly width: number;
  readonly height: number;
}

export interface LayoutProps {
  readonly content: WidgetContent;
  readonly scheme: Scheme;
  readonly palette: WidgetPalette;
  readonly size: WidgetSize;
}

export interface ItemProps extends LayoutProps {
  readonly item: WidgetItem;
}

export function getItemColor({ item, scheme, palette }: ItemProps) {
  return item.color?.[scheme] ?? palette.accent;
}

export function getLinkProps(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

export function getItemLinkProps(content: WidgetContent, item: WidgetItem): ClickActionProps {
  const phrases = [item.title, item.valueText, item.isChecked && content.labels.checked];
  return getLinkProps(
    content.itemUrlPrefixes[item.kind] + item.id,
    phrases.filter(Boolean).join(', '),
  );
}

export function getCheckInProps(content: WidgetContent, goal: WidgetItem): ClickActionProps {
  if (goal.isDisabled) return getItemLinkProps(content, goal);
  const { labels } = content;
  const request: CheckInRequest = {
    goalId: goal.id,
    day: goal.targetISO,
    isChecked: !goal.isChecked,
  };
  return {
    clickAction: CHECK_IN_ACTION,
    clickActionData: request,
    accessibilityLabel: `${goal.isChecked && !goal.quantity ? labels.undoCheckIn : labels.checkIn}: ${goal.title}`,
  };
}
