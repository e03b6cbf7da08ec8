import { useDeferredValue, type ComponentType } from 'react';

import Section from '@/components/ui/list/section';
import { useLanguage } from '@/hooks/use-language';
import type { TextKey } from '@/services/language/translate';

import AboutControl from './about-control';
import AccentControl from './accent-control';
import AppLockControl from './app-lock-control';
import AppearanceControl from './appearance-control';
import ArchiveControl from './archive-control';
import ArchiveLockControl from './archive-lock-control';
import BackgroundControl from './background-control';
import BackupControl from './backup-control';
import BatterySaverControl from './battery-saver-control';
import CalendarExportControl from './calendar-export-control';
import CloudControl from './cloud-control';
import DamagedFileControl from './damaged-file-control';
import DayReminderTimeControl from './day-reminder-time-control';
import DoNotDisturbControl from './do-not-disturb-control';
import ImportControl from './import-control';
import LanguageControl from './language-control';
import MinimalDisplayControl from './minimal-display-control';
import NotificationsControl from './notifications-control';
import OnThisDayControl from './on-this-day-control';
import PurchasesControl from './purchases-control';
import SoundsControl from './sounds-control';
import TextSizeControl from './text-size-control';
import TodayControl from './today-control';
import TrashControl from './trash-control';
import UpcomingRemindersControl from './upcoming-reminders-control';
import VersionControl from './version-control';

/** Minimal Display keeps `primary` controls in Settings and moves `secondary` ones to More. */
type ControlTier = 'primary' | 'secondary';

interface SettingsGroup extends Record<ControlTier, readonly ComponentType[]> {
  readonly titleKey: TextKey;
}

const GROUPS: readonly SettingsGroup[] = [
  { titleKey: 'settings.groups.cloud', primary: [CloudControl], secondary: [] },
  {
    titleKey: 'settings.groups.reminders',
    primary: [NotificationsControl],
    secondary: [DoNotDisturbControl, DayReminderTimeControl, UpcomingRemindersControl],
  },
  {
    titleKey: 'settings.groups.look',
    primary: [AppearanceControl, AccentControl, BackgroundControl],
    secondary: [TextSizeControl, BatterySaverControl],
  },
  {
    titleKey: 'settings.groups.data',
    primary: [],
    secondary: [
      AppLockControl,
      ArchiveControl,
      ArchiveLockControl,
      TrashControl,
      BackupControl,
      ImportControl,
      CalendarExportControl,
    ],
  },
  {
    titleKey: 'settings.groups.general',
    primary: [],
    secondary: [
      SoundsControl,
      LanguageControl,
      TodayControl,
      OnThisDayControl,
      MinimalDisplayControl,
    ],
  },
  { titleKey: 'settings.groups.purchases', primary: [], secondary: [PurchasesControl] },
  { titleKey: 'settings.groups.about', primary: [VersionControl], secondary: [AboutControl] },
];

/** These fill a phone's screen. The other groups mount after the first paint. */
const INITIAL_GROUPS = GROUPS.slice(0, 3);

interface Props {
  readonly tiers: readonly ControlTier[];
}

/** One section for each group that has a control in `tiers`. */
export default function SettingsGroups({ tiers }: Props) {
  const { t } = useLanguage();
  const groups = useDeferredValue(GROUPS, INITIAL_GROUPS);
  const sections = groups.map((group) => {
    const controls = tiers.flatMap((tier) => group[tier]);
    if (controls.length === 0) return null;
    return (
      <Section key={group.titleKey} title={t(group.titleKey)}>
        {controls.map((Control, index) => (
          <Control key={index} />
        ))}
      </Section>
    );
  });
  return (
    <>
      {sections}
      {groups === GROUPS && tiers.includes('secondary') && <DamagedFileControl />}
    </>
  );
}
