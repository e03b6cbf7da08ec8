import SwitchRow from '@/components/ui/form/switch-row';
import TimeRow from '@/components/ui/form/time-row';
import { NO_DND_WINDOW } from '@/domain/reminders/do-not-disturb';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function DoNotDisturbControl() {
  const { t, format } = useLanguage();
  const dndStart = useSetting('dndStart');
  const dndEnd = useSetting('dndEnd');
  const previousDndStart = useSetting('previousDndStart');
  const previousDndEnd = useSetting('previousDndEnd');
  const changeSettings = useChangeSettings();
  const isEnabled = dndStart !== null && dndEnd !== null;

  function toggleWindow() {
    return changeSettings(
      isEnabled
        ? { ...NO_DND_WINDOW, previousDndStart: dndStart, previousDndEnd: dndEnd }
        : { dndStart: previousDndStart, dndEnd: previousDndEnd },
    );
  }

  function getHint() {
    if (!isEnabled) return undefined;
    if (dndStart === dndEnd) return t('reminders.doNotDisturb.emptyWindow');
    return t('reminders.doNotDisturb.hint', { time: format.time(dndEnd) });
  }

  return (
    <>
      <SwitchRow
        icon="moon-waning-crescent"
        label={t('reminders.doNotDisturb.title')}
        hint={getHint()}
        value={isEnabled}
        onChange={toggleWindow}
      />
      {isEnabled && (
        <>
          <TimeRow
            icon="weather-sunset-down"
            label={t('reminders.doNotDisturb.start')}
            value={dndStart}
            onChange={(time) => changeSettings({ dndStart: time })}
          />
          <TimeRow
            icon="weather-sunset-up"
            label={t('reminders.doNotDisturb.end')}
            value={dndEnd}
            onChange={(time) => changeSettings({ dndEnd: time })}
          />
        </>
      )}
    </>
  );
}
