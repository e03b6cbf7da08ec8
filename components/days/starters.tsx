import Icon, { type IconName } from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import { ACCENTS } from '@/constants/tokens';
import type { Holiday } from '@/domain/holidays/catalogue';
import { listPopularHolidays } from '@/domain/holidays/regions';
import { listUpcomingHolidays } from '@/domain/holidays/schedule';
import { useAddHolidays } from '@/hooks/holidays/use-add-holidays';
import { useAudience } from '@/hooks/holidays/use-audience';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';

const HOLIDAY_COUNT = 2;
const [, , plum, rose, ember] = ACCENTS;

const HOLIDAY_ICONS: Partial<Record<Holiday, IconName>> = {
  springFestival: 'firework',
  pureBrightness: 'sprout-outline',
  dragonBoatFestival: 'rowing',
  midAutumnFestival: 'weather-night',
  valentinesDay: 'heart-outline',
  stPatricksDay: 'clover',
  motheringSunday: 'flower-tulip-outline',
  mothersDay: 'flower-tulip-outline',
  fathersDay: 'gift-outline',
  fathersDayAustralia: 'gift-outline',
  easter: 'egg-easter',
  halloween: 'halloween',
  thanksgivingCanada: 'food-turkey',
  thanksgivingUs: 'food-turkey',
  christmas: 'pine-tree',
};

/** Suggestions for the first Day. */
export default function Starters() {
  const { t } = useLanguage();
  const { scheme } = useTheme();
  const navigator = useNavigator();
  const showNotice = useNotice();
  const addHolidays = useAddHolidays();
  const holidays = listUpcomingHolidays(listPopularHolidays(useAudience()), useToday());
  const addIcon = <Icon name="plus-circle-outline" tone="accent" />;
  const linkIcon = <Icon name="chevron-right" tone="muted" />;
  const moreHolidays = {
    label: t('holidays.starters.more'),
    onPress: () => navigator.navigate('Holidays'),
  };

  // The first Day replaces these suggestions, so the notice keeps the other holidays in reach.
  const showAddedNotice = () => showNotice({ message: t('holidays.added'), action: moreHolidays });

  return (
    <>
      <Section>
        {holidays.slice(0, HOLIDAY_COUNT).map(({ holiday, count }, index) => (
          <Row
            key={holiday}
            icon={HOLIDAY_ICONS[holiday] ?? 'party-popper'}
            iconColor={(index === 0 ? ember : rose)[scheme]}
            label={t(`holidays.names.${holiday}`)}
            value={t(count.days === 0 ? 'count.today' : 'count.days', { count: count.days })}
            end={addIcon}
            onPress={() => addHolidays([holiday], showAddedNotice)}
          />
        ))}
        <Row
          icon="cake-variant-outline"
          iconColor={plum[scheme]}
          label={t('holidays.starters.birthday')}
          end={addIcon}
          onPress={() => navigator.navigate('NewDay', { starter: 'birthday' })}
        />
      </Section>
      <Section>
        <Row icon="calendar-star" end={linkIcon} {...moreHolidays} />
        <Row
          icon="account-multiple-outline"
          label={t('holidays.starters.contacts')}
          end={linkIcon}
          onPress={() => navigator.navigate('Import', { source: 'contacts' })}
        />
        <Row
          icon="import"
          label={t('screens.import')}
          end={linkIcon}
          onPress={() => navigator.navigate('Import')}
        />
      </Section>
    </>
  );
}
