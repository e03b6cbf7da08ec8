import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import IconButton from '@/components/ui/icon-button';
import ItemGate from '@/components/ui/screen/item-gate';
import SystemBars from '@/components/ui/screen/system-bars';
import Text from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

import EntryDetail from './entry-detail';
import ViewerPhoto from './viewer-photo';

// The current photo and its neighbours. Each takes about 20 MB when decoded.
const MOUNTED_PHOTO_COUNT = 3;

interface GalleryProps {
  readonly photoIds: string[];
  readonly initialIndex: number;
}

function PhotoGallery({ photoIds, initialIndex }: GalleryProps) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigator = useNavigator();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const total = photoIds.length;
  useAnnouncement(t('timeline.photoPosition', { position: currentIndex + 1, total }));
  return (
    <View style={[styles.viewer, { backgroundColor: colors.viewer }]}>
      <SystemBars scheme="dark" />
      <Gallery
        ref={galleryRef}
        data={photoIds}
        initialIndex={initialIndex}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={SPACE.lg}
        renderItem={(id, index) => (
          <ViewerPhoto
            id={id}
            label={t('timeline.photoPosition', { position: index + 1, total })}
          />
        )}
        onIndexChange={setCurrentIndex}
        onSwipe={(direction) => {
          if (direction === 'down') navigator.goBack();
        }}
      />
      <View style={[styles.controls, insets]}>
        <View style={[styles.pill, styles.close, { backgroundColor: colors.scrim }]}>
          <IconButton
            icon="close"
            tone="onViewer"
            label={t('common.close')}
            onPress={navigator.goBack}
          />
        </View>
        {total > 1 && (
          <View style={[styles.pill, { backgroundColor: colors.scrim }]}>
            <IconButton
              icon="chevron-left"
              tone="onViewer"
              label={t('timeline.previousPhoto')}
              disabled={currentIndex === 0}
              onPress={() => galleryRef.current?.setIndex(currentIndex - 1)}
            />
            <Text variant="smallLabel" tone="onViewer" aria-live="polite">
              {t('timeline.fraction', { value: currentIndex + 1, total })}
            </Text>
            <IconButton
              icon="chevron-right"
              tone="onViewer"
              label={t('timeline.nextPhoto')}
              disabled={currentIndex === total - 1}
              onPress={() => galleryRef.current?.setIndex(currentIndex + 1)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

interface Props {
  readonly id: string;
  /** From a link, so it may be out of range or NaN. */
  readonly index: number;
}

export default function PhotoViewer({ id, index }: Props) {
  return (
    <ItemGate kind="entry" id={id}>
      {({ photoIds }) =>
        photoIds.length === 0 ? (
          <EntryDetail id={id} />
        ) : (
          <PhotoGallery
            key={photoIds.join()}
            photoIds={photoIds}
            initialIndex={photoIds[index] ? index : 0}
          />
        )
      }
    </ItemGate>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  controls: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  pill: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.round },
  close: { alignSelf: 'flex-start' },
});
