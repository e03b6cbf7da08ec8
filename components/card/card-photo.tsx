import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/domain/records/kinds';
import { usePhotoUri } from '@/hooks/photos/use-photo-uri';

interface Props {
  readonly photo: Photo;
  readonly width: number;
  readonly height: number;
  readonly onDisplay?: () => void;
  readonly onError?: (error: unknown) => void;
}

/** Scales `photo` to cover `width` × `height`. A smaller parent crops it without rescaling. */
export default function CardPhoto({ photo, width, height, onDisplay, onError }: Props) {
  const uri = usePhotoUri(photo.id, 'full');
  if (!uri) return null;
  const coverScale = Math.max(width / photo.width, height / photo.height);
  return (
    <View style={styles.frame}>
      <Image
        source={uri}
        // The disk cache would keep a second copy that outlives a deletion.
        cachePolicy="memory"
        accessibilityLabel=""
        onDisplay={onDisplay}
        onError={onError}
        style={{ width: photo.width * coverScale, height: photo.height * coverScale }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
