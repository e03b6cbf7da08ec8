import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import { usePhotoUri } from '@/hooks/photos/use-photo-uri';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { PhotoSize } from '@/services/photos/paths';

import Icon from './icon';

interface Props {
  readonly id: string;
  readonly size: PhotoSize;
  /** Without a label it is decoration. */
  readonly label?: string;
  /** Gives the frame its size. */
  readonly style: StyleProp<ViewStyle>;
}

/** A stored photo cropped to its frame, or a placeholder while its file is not here. */
export default function Photo({ id, size, label = '', style }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const uri = usePhotoUri(id, size);
  return (
    <View style={[styles.frame, { backgroundColor: colors.wash }, style]}>
      {uri === null && (
        <View accessible role="img" aria-label={t('photo.absent')}>
          <Icon name="image-outline" tone="muted" />
        </View>
      )}
      {uri ? (
        // The disk cache would keep a second copy that outlives a deletion.
        <Image
          source={uri}
          recyclingKey={id}
          cachePolicy="memory"
          accessible={label !== ''}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS.photo,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
