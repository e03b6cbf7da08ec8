import { accentOf } from '@/constants/theme';
import { PALETTES, WIDGET_SCRIM, type Scheme } from '@/constants/tokens';
import { itemPath, LINK_PREFIX } from '@/domain/links';
import type {
  WidgetItemKind,
  WidgetName,
  WidgetPalette,
  WidgetResources,
} from '@/domain/widgets/feed';
import type { Core } from '@/services/core';

const LIST_PATHS: Record<WidgetName, string> = {
  DaysWidget: 'days',
  MomentsWidget: 'moments',
  GoalsWidget: 'goals',
  OverviewWidget: 'days',
};

export function buildPalette(scheme: Scheme, accent: string): WidgetPalette {
  const { page, ink, muted, rule, onAccent } = PALETTES[scheme];
  return { page, ink, muted, rule, onAccent, accent: accentOf(accent)[scheme] } as WidgetPalette;
}

export function getUrlPrefix(kind: WidgetItemKind): string {
  return LINK_PREFIX + itemPath({ kind, id: '' });
}

export function buildResources(core: Core, name: WidgetName): WidgetResources {
  const { code, t } = core.language();
  const { accent } = core.settings.current();
  const listUrl = LINK_PREFIX + LIST_PATHS[name];
  return {
    name,
    languageCode: code,
    labels: {
      title: t(`widgets.titles.${name}`),
      more: t('widgets.more', { hiddenCount: '#' }),
      empty: t(`widgets.empty.${name}`),
      noMatch: t('widgets.noMatch'),
      unavailable: t('widgets.unavailable'),
      checked: t('goals.checkedToday'),
      checkIn: t('widgets.checkIn'),
      undoCheckIn: t('widgets.undoCheckIn'),
    },
    listUrl,
    addUrl: `${listUrl}/new`,
    itemUrlPrefixes: {
      day: getUrlPrefix('day'),
      moment: getUrlPrefix('moment'),
      goal: getUrlPrefix('goal'),
    },
    scrim: WIDGET_SCRIM,
    palettes: { light: buildPalette('light', accent), dark: buildPalette('dark', accent) },
  };
}
