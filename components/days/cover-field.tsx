import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ActionSheet from '@/components/ui/dialog/action-sheet';
import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import Photo from '@/components/ui/photo';
import { SIZE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly photoId: string | null;
  readonly isBusy: boolean;
  readonly onPick: () => void;
  readonly onRemove: () => void;
}

export default function CoverField({ photoId, isBusy, onPick, onRemove }: Props) {
  const { t } = useLanguage();
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <>
      <Row
        label={t('days.fields.cover')}
        disabled={isBusy}
        onPress={photoId ? () => setMenuOpen(true) : onPick}
        end={
          photoId ? (
            <Photo id={photoId} size="thumbnail" style={styles.thumbnail} />
          ) : (
            <Icon name="image-plus-outline" tone="muted" />
          )
        }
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
