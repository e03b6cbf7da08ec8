import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SizedBackdrop from '@/components/backdrop/sized-backdrop';
import { usePlayState } from '@/components/backdrop/use-play-state';
import ThumbnailRadio from '@/components/ui/form/thumbnail-radio';
import Section from '@/components/ui/list/section';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import { SIZE, SPACE } from '@/constants/tokens';
import { BACKGROUNDS } from '@/domain/settings';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';
import { useTheme } from '@/hooks/use-theme';

import BatterySaverControl from './battery-saver-control';

function useThumbnailSize(): number {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - left - right;
  const columnCount = safeWidth >= SIZE.column ? 3 : 2;
  const gridWidth = Math.min(safeWidth, SIZE.column) - SPACE.lg * 2;
  return Math.floor((gridWidth - SPACE.md * (columnCount - 1)) / columnCount);
}

export default function BackgroundPicker() {
  const { t } = useLanguage();
  const { scheme } = useTheme();
  const selectedBackground = useSetting('background');
  const changeSettings = useChangeSettings();
  const playState = usePlayState();
  const size = useThumbnailSize();
  return (
    <ScrollScreen title={t('backgrounds.title')}>
      <View role="radiogroup" aria-label={t('backgrounds.title')} style={styles.grid}>
        {BACKGROUNDS.map((background) => (
          <ThumbnailRadio
            key={background}
            label={t(`backgrounds.styles.${background}`)}
            width={size}
            height={size}
            isSelected={background === selectedBackground}
            onPress={() => changeSettings({ background })}
          >
            <SizedBackdrop
              background={background}
              scheme={scheme}
              width={size}
              height={size}
              playState={playState}
            />
          </ThumbnailRadio>
        ))}
      </View>
      <Section>
        <BatterySaverControl />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.md,
  },
});
