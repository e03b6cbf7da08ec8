import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import ActionSheet, { type MenuAction } from '@/components/ui/dialog/action-sheet';
import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import Photo from '@/components/ui/photo';
import Touch from '@/components/ui/touch';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

import Grid from './grid';

interface Props {
  readonly photoIds: readonly string[];
  readonly isLoading: boolean;
  readonly onAdd: () => void;
  readonly onChange: (photoIds: string[]) => void;
}

/** An entry's photos in its editor, where they can be added, removed and reordered. */
export default function PhotoField({ photoIds, isLoading, onAdd, onChange }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const [menuIndex, setMenuIndex] = useState<number>();

  const getPhotoLabel = (index: number) =>
    t('timeline.photoPosition', { position: index + 1, total: photoIds.length });
  const omitPhoto = (index: number) => photoIds.filter((_, otherIndex) => otherIndex !== index);

  function movePhoto(fromIndex: number, toIndex: number) {
    const reorderedIds = omitPhoto(fromIndex);
    reorderedIds.splice(toIndex, 0, photoIds[fromIndex]!);
    onChange(reorderedIds);
  }

  function buildMenuActions(index: number): MenuAction[] {
    const actions: (MenuAction | false)[] = [
      index > 0 && {
        icon: 'arrow-left',
        label: t('timeline.movePhotoEarlier'),
        onPress: () => movePhoto(index, index - 1),
      },
      index < photoIds.length - 1 && {
        icon: 'arrow-right',
        label: t('timeline.movePhotoLater'),
        onPress: () => movePhoto(index, index + 1),
      },
      {
        icon: 'close',
        tone: 'danger',
        label: t('timeline.removePhoto', { position: index + 1 }),
        onPress: () => onChange(omitPhoto(index)),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  return (
    <View style={styles.field}>
      <Row
        label={t('timeline.photos')}
        hint={isLoading ? t('photo.loading') : undefined}
        value={t('timeline.fraction', { value: photoIds.length, total: LIMITS.entryPhotos })}
      />
      <Grid columnCount={3} gap={SPACE.sm}>
        {photoIds.map((id, index) => (
          <View key={id}>
            <Touch aria-label={getPhotoLabel(index)} onPress={() => setMenuIndex(index)}>
              <Photo id={id} size="thumbnail" style={styles.cell} />
            </Touch>
            <Touch
              aria-label={t('timeline.removePhoto', { position: index + 1 })}
              onPress={() => onChange(omitPhoto(index))}
              style={styles.removeTarget}
            >
              <View style={[styles.removeBadge, { backgroundColor: colors.scrim }]}>
                <Icon name="close" size={SIZE.smallIcon} tone="onViewer" />
              </View>
            </Touch>
          </View>
        ))}
        {photoIds.length < LIMITS.entryPhotos && (
          <Touch
            aria-label={t('timeline.addPhotos')}
            aria-busy={isLoading}
            disabled={isLoading}
            onPress={onAdd}
            style={[styles.cell, styles.addCell, { borderColor: colors.outline }]}
          >
            {isLoading ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name="image-plus" size={SIZE.swatch} tone="accent" />
            )}
          </Touch>
        )}
      </Grid>
      {menuIndex !== undefined && (
        <ActionSheet
          title={getPhotoLabel(menuIndex)}
          actions={buildMenuActions(menuIndex)}
          onDismiss={() => setMenuIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: SPACE.lg },
  cell: { aspectRatio: 1 },
  addCell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.photo,
    borderWidth: SIZE.headingRule,
    borderStyle: 'dashed',
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'flex-end',
    padding: SPACE.xs,
  },
  removeBadge: { padding: SPACE.xs, borderRadius: RADIUS.round },
});
