import { StyleSheet } from 'react-native';

import SizedBackdrop from '@/components/backdrop/sized-backdrop';
import Ruled from '@/components/ui/page/ruled';
import Photo from '@/components/ui/photo';
import Text from '@/components/ui/text';
import Wrap from '@/components/ui/wrap';
import { SPACE } from '@/constants/tokens';
import { getCardScheme } from '@/domain/cards/contrast';
import { listBackgrounds } from '@/domain/cards/style';
import { useLanguage } from '@/hooks/use-language';
import type { Card } from '@/services/cards/card';

import BackdropOption, { THUMBNAIL_SIZE } from './backdrop-option';

interface Props {
  readonly card: Card;
  /** Receives a photo's id or a background's name. */
  readonly onChange: (backdropKey: string) => void;
}

export default function BackdropField({ card, onChange }: Props) {
  const { t } = useLanguage();
  const { backdrop, content, photos } = card;
  const scheme = getCardScheme(card.textColor);
  const getPhotoLabel = (index: number) =>
    content.kind === 'day' ? t('studio.cover') : t('studio.photo', { number: index + 1 });
  const selectedLabel = backdrop.photo
    ? getPhotoLabel(photos.indexOf(backdrop.photo))
    : t(`backgrounds.styles.${backdrop.background}`);
  return (
    <Ruled padded>
      <Text variant="caption">{`${t('backgrounds.title')} · ${selectedLabel}`}</Text>
      <Wrap role="radiogroup" aria-label={t('backgrounds.title')} style={styles.options}>
        {photos.map(({ id }, index) => (
          <BackdropOption
            key={id}
            label={getPhotoLabel(index)}
            isSelected={id === backdrop.photo?.id}
            onPress={() => onChange(id)}
          >
            <Photo id={id} size="thumbnail" style={StyleSheet.absoluteFill} />
          </BackdropOption>
        ))}
        {listBackgrounds(content.tone).map((background) => (
          <BackdropOption
            key={background}
            label={t(`backgrounds.styles.${background}`)}
            isSelected={background === backdrop.background}
            onPress={() => onChange(background)}
          >
            <SizedBackdrop
              background={background}
              scheme={scheme}
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
            />
          </BackdropOption>
        ))}
      </Wrap>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.xs, marginHorizontal: -SPACE.sm },
});
