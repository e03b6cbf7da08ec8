import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useToday, useZone } from '@/hooks/use-today';
import type { PreviewItem } from '@/services/import/duplicates';

import { describeCandidate, describeStatus } from './describe-candidate';
import { formatMessage } from './format-message';

interface Props {
  readonly item: PreviewItem;
  readonly isSelected: boolean;
  readonly onToggle: (id: string) => void;
}

export default function CandidateRow({ item, isSelected, onToggle }: Props) {
  const language = useLanguage();
  const zone = useZone();
  const { t } = language;
  const { id, candidate, status } = item;
  const today = useToday();
  const { title, details } = describeCandidate(language, candidate, zone, today);
  const statusText = describeStatus(t, item);
  const warningText = candidate.warnings.map((warning) => formatMessage(t, warning)).join(' ');
  const isImported = status === 'imported';
  const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <Touch
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[title, ...details, statusText, warningText].filter(Boolean).join(', ')}
      disabled={isImported}
      onPress={() => onToggle(id)}
      style={styles.row}
    >
      <Icon name={isImported ? 'check' : checkboxIcon} tone={isSelected ? 'accent' : 'muted'} />
      <View style={styles.labels}>
        <Text variant="label" tone={isImported ? 'muted' : 'ink'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {details.join(' · ')}
        </Text>
        {statusText !== '' && (
          <Text variant="smallLabel" tone="accent">
            {statusText}
          </Text>
        )}
        {warningText !== '' && !isImported && <Text variant="small">{warningText}</Text>}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  // Full opacity keeps a disabled row readable.
  row: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md, opacity: 1 },
  labels: { flex: 1 },
});
