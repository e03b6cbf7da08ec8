import { StyleSheet } from 'react-native';

import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { PickedPicture } from '@/services/ports/pictures';

export default function UnreadablePhotos({
  pictures,
}: {
  readonly pictures: readonly PickedPicture[];
}) {
  const { t, format } = useLanguage();
  const { colors } = useTheme();
  return (
    <Page spine={colors.danger} style={styles.page}>
      <Text variant="label">{t('fromPhotos.unreadable', { count: pictures.length })}</Text>
      {pictures.map(({ fileName, takenOn }, index) => (
        <Text key={index} variant="small" tone="muted">
          {[fileName ?? t('fromPhotos.unnamed'), takenOn && format.date(takenOn, 'medium')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACE.xxs, paddingVertical: SPACE.md } });
