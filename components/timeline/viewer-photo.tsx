import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { usePhotoUri } from '@/hooks/photos/use-photo-uri';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly id: string;
  readonly label: string;
}

/** A full-resolution photo whose frame matches its aspect ratio, which bounds panning when zoomed. */
export default function ViewerPhoto({ id, label }: Props) {
  const { t } = useLanguage();
  const { width, height } = useWindowDimensions();
  const uri = usePhotoUri(id, 'full');
  const [aspectRatio, setAspectRatio] = useState<number>();
  const frame = aspectRatio ? fitContainer(aspectRatio, { width, height }) : { width, height };
  return (
    <View style={[styles.frame, frame]}>
      {uri === null && (
        <>
          <Icon name="image-outline" size={SIZE.touch} tone="onViewer" />
          <Text tone="onViewer" centered>
            {t('photo.absent')}
          </Text>
        </>
      )}
      {uri ? (
        <Image
          source={uri}
          contentFit="contain"
          allowDownscaling={false}
          cachePolicy="none"
          accessible
          accessibilityLabel={label}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={styles.image}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  image: { position: 'absolute', inset: 0 },
});
