import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import ActionSheet from '@/components/ui/dialog/action-sheet';
import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import Photo from '@/components/ui/photo';
import { SIZE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly photoId: string | null;
  readonly isLoading: boolean;
  readonly onPick: () => void;
  readonly onRemove: () => void;
}

export default function CoverField({ photoId, isLoading, onPick, onRemove }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const handlePress = photoId ? () => setMenuOpen(true) : onPick;
  const preview = photoId ? (
    <Photo id={photoId} size="thumbnail" style={styles.thumbnail} />
  ) : (
    <Icon name="image-plus-outline" tone="muted" />
  );
  return (
    <>
      <Row
        label={t('days.fields.cover')}
        hint={isLoading ? t('photo.loading') : undefined}
        onPress={isLoading ? undefined : handlePress}
        end={isLoading ? <ActivityIndicator aria-hidden color={colors.accent} /> : preview}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('days.fields.cover')}
          actions={[
            { label: t('days.cover.replace'), icon: 'image-outline', onPress: onPick },
            {
              label: t('days.cover.remove'),
              icon: 'image-off-outline',
              tone: 'danger',
              onPress: onRemove,
            },
          ]}
          onDismiss={() => setMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: SIZE.chip, height: SIZE.chip } });
