import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Chip from '@/components/ui/form/chip';
import DisclosureRow from '@/components/ui/form/disclosure-row';
import Text from '@/components/ui/text';
import Wrap from '@/components/ui/wrap';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { formatDuration } from '@/services/moments/format';
import { formatAlerts } from '@/services/moments/schedule-wording';

const DAY_MINUTES = 24 * 60;
const PRESET_MINUTES = [
  1,
  5,
  10,
  15,
  30,
  60,
  120,
  180,
  DAY_MINUTES,
  2 * DAY_MINUTES,
  7 * DAY_MINUTES,
];

interface Props {
  /** Minutes before the target. */
  readonly value: readonly number[];
  readonly onChange: (alertMinutes: number[]) => void;
}

function sortUnique(values: readonly number[]): number[] {
  return [...new Set(values)].sort((left, right) => left - right);
}

export default function AlertsField({ value, onChange }: Props) {
  const language = useLanguage();
  const { t } = language;
  const [isExpanded, setExpanded] = useState(false);
  const [isLimitShown, setLimitShown] = useState(false);

  function toggleAlert(minutes: number) {
    const alertMinutes = value.includes(minutes)
      ? value.filter((other) => other !== minutes)
      : sortUnique([...value, minutes]);
    const isOverLimit = alertMinutes.length > LIMITS.momentAlerts;
    setLimitShown(isOverLimit);
    if (!isOverLimit) onChange(alertMinutes);
  }

  return (
    <>
      <DisclosureRow
        label={t('moments.alerts.title')}
        value={formatAlerts(language, value) || t('moments.alerts.none')}
        isExpanded={isExpanded}
        onChange={setExpanded}
      />
      {isExpanded && (
        <Wrap role="group" aria-label={t('moments.alerts.title')} style={styles.chips}>
          {sortUnique([...PRESET_MINUTES, ...value]).map((minutes) => (
            <Chip
              key={minutes}
              role="checkbox"
              label={formatDuration(language, minutes)}
              selected={value.includes(minutes)}
              onPress={() => toggleAlert(minutes)}
            />
          ))}
          {isLimitShown && (
            <Text role="alert" variant="small" tone="danger" style={styles.limit}>
              {t('moments.alerts.limit', { limit: LIMITS.momentAlerts })}
            </Text>
          )}
        </Wrap>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: SPACE.xxs, paddingBottom: SPACE.sm },
  limit: { width: '100%' },
});
