import { useWindowDimensions } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import Loaded from '@/components/ui/screen/loaded';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import type { CardOptions } from '@/domain/cards/style';
import { CARD_FORMATS, CARD_LAYOUTS, type Item, type ItemKind } from '@/domain/records/kinds';
import { useCard } from '@/hooks/cards/use-card';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { updateCardStyle } from '@/services/cards/card';

import BackdropField from './backdrop-field';
import CardPreview from './card-preview';
import ExportButtons from './export-buttons';
import MessageField from './message-field';
import MomentPreview from './moment-preview';
import TextColorField from './text-color-field';

/** In a shorter window the preview scrolls with the controls, which need the space. */
const MIN_HEIGHT_FOR_FIXED_PREVIEW = 560;

interface Props {
  readonly kind: ItemKind;
  readonly item: Item;
}

/** Each change is stored at once, so there are never unsaved edits. */
export default function StudioEditor({ kind, item }: Props) {
  const { t } = useLanguage();
  const runAction = useAction();
  const isPreviewFixed = useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_PREVIEW;
  const itemRef = { kind, id: item.id };
  const result = useCard(itemRef);

  function changeStyle(changes: Partial<CardOptions>) {
    void runAction((services) => updateCardStyle(services, itemRef, changes), 'tap');
  }

  const preview =
    result.data &&
    ('targetAt' in item ? (
      <MomentPreview card={result.data} moment={item} />
    ) : (
      <CardPreview card={result.data} />
    ));

  return (
    <ScrollScreen title={t('studio.title')} banner={isPreviewFixed && preview}>
      {!isPreviewFixed && preview}
      <Loaded from={result}>
        {(card) => (
          <>
            <Section>
              <MessageField itemRef={itemRef} message={card.message} />
              <Row label={t('studio.layout')}>
                <ChoiceChips
                  label={t('studio.layout')}
                  choices={CARD_LAYOUTS}
                  value={card.layout}
                  labelOf={(layout) => t(`studio.layouts.${layout}`)}
                  onChange={(layout) => changeStyle({ layout })}
                />
              </Row>
              <Row label={t('studio.format')}>
                <ChoiceChips
                  label={t('studio.format')}
                  choices={CARD_FORMATS}
                  value={card.format}
                  labelOf={(format) => t(`studio.formats.${format}`)}
                  onChange={(format) => changeStyle({ format })}
                />
              </Row>
              <TextColorField
                value={card.textColor}
                onChange={(textColor) => changeStyle({ textColor })}
              />
              <BackdropField card={card} onChange={(backdrop) => changeStyle({ backdrop })} />
            </Section>
            <ExportButtons {...itemRef} />
          </>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
