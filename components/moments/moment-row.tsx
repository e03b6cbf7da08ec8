import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import ItemSwipeRow from '@/components/ui/list/item-swipe-row';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { localTime } from '@/domain/calendar/local-time';
import type { MomentSummary } from '@/domain/moments/list-order';
import { useMomentStatus } from '@/hooks/moments/use-moment-status';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';
import { useTheme } from '@/hooks/use-theme';
import { useToday, useZone } from '@/hooks/use-today';
import { formatRelativeTarget } from '@/services/moments/format';

import CountdownLine from './countdown-line';

export default function MomentRow({ moment }: { readonly moment: MomentSummary }) {
  const { id, title, targetAt } = moment;
  const language = useLanguage();
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const today = useToday();
  const zone = useZone();
  const notificationsOn = useSetting('notificationsOn');
  const { isReached, statusLabel } = useMomentStatus(targetAt);
  const targetText = formatRelativeTarget(language, localTime(Date.parse(targetAt), zone), today);
  const color = isReached ? colors.muted : colors.accent;

  return (
    <ItemSwipeRow
      kind="moment"
      id={id}
      title={title}
      label={`${title}, ${statusLabel}, ${targetText}`}
    >
      <Page spine={color} style={styles.page}>
        <View style={isReached && isNarrowLayout ? undefined : styles.heading}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {isReached ? (
            <Text variant="caption" maxFontSizeMultiplier={1.15}>
              {language.t('count.reached')}
            </Text>
          ) : (
            <Icon
              name={notificationsOn ? 'bell-ring-outline' : 'bell-off-outline'}
              size={SIZE.smallIcon}
              tone="muted"
            />
          )}
        </View>
        <CountdownLine moment={moment} color={color} />
        <Text variant="small" tone="muted">
          {targetText}
        </Text>
      </Page>
    </ItemSwipeRow>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
