import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ThumbnailRadio from '@/components/ui/form/thumbnail-radio';
import { SIZE, SPACE } from '@/constants/tokens';
import { APPEARANCES } from '@/domain/settings';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

import SchemeThumbnail from './scheme-thumbnail';

const HEIGHT_TO_WIDTH_RATIO = 1.9;

export default function AppearanceStep() {
  const { t } = useLanguage();
  const selectedAppearance = useSetting('appearance');
  const changeSettings = useChangeSettings();
  const rowWidth = Math.min(useWindowDimensions().width - SPACE.lg * 2, SIZE.dialog);
  const width = Math.floor(rowWidth / APPEARANCES.length) - SPACE.sm;
  const size = { width, height: Math.round(width * HEIGHT_TO_WIDTH_RATIO) };
  return (
    <View role="radiogroup" aria-label={t('settings.appearance.title')} style={styles.row}>
      {APPEARANCES.map((appearance) => (
        <ThumbnailRadio
          key={appearance}
          {...size}
          label={t(`settings.appearance.${appearance}`)}
          isSelected={appearance === selectedAppearance}
          onPress={() => changeSettings({ appearance })}
        >
          <SchemeThumbnail {...size} scheme={appearance === 'light' ? 'light' : 'dark'} />
          {appearance === 'system' && (
            <View style={styles.leftHalf}>
              <SchemeThumbnail {...size} scheme="light" />
            </View>
          )}
        </ThumbnailRadio>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  leftHalf: { position: 'absolute', width: '50%', overflow: 'hidden' },
});
