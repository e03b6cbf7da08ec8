import { useRoute } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';

import ShareCardButton from '@/components/card/share-card-button';
import Button from '@/components/ui/button';
import IconButton from '@/components/ui/icon-button';
import Wrap from '@/components/ui/wrap';
import type { Move } from '@/domain/records/items';
import type { Item, ItemKind } from '@/domain/records/kinds';
import { useMoveItem } from '@/hooks/items/use-move-item';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { ITEM_ROUTES } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';

import ScrollScreen from './scroll-screen';
import UpdateRequiredNotice, { UpdateRequiredContext } from './update-required-notice';

interface Props {
  readonly kind: ItemKind;
  readonly item: Item;
  /** Leaves only what changes nothing. */
  readonly readOnly?: boolean;
  readonly children: ReactNode;
  /** Rendered below the buttons. */
  readonly footer?: ReactNode;
}

/** What every item's detail shares: Delete and Share above; Studio, Edit and Archive below. */
export default function DetailScreen({ kind, item, readOnly, children, footer }: Props) {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const moveItem = useMoveItem();
  // The split layout shows its default item under the tab's route, with no route to pop.
  const hasOwnRoute = useRoute().name !== ITEM_ROUTES[kind].tab;
  const isUpdateRequired = useContext(UpdateRequiredContext);
  const isEditable = !readOnly && !isUpdateRequired;
  const { id } = item;
  const shelving = item.state === 'archived' ? 'unarchive' : 'archive';

  const moveAndLeave = (move: Move) => {
    if (hasOwnRoute) navigator.goBack();
    void moveItem({ kind, id }, move);
  };

  return (
    <ScrollScreen
      banner={isUpdateRequired && <UpdateRequiredNotice />}
      actions={
        <>
          {isEditable && (
            <IconButton
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={() => moveAndLeave('trash')}
            />
          )}
          <ShareCardButton kind={kind} id={id} />
        </>
      }
    >
      {children}
      <Wrap>
        <Button
          grow
          icon="palette-outline"
          label={t('item.studio')}
          onPress={() => navigator.navigate('Studio', { kind, id })}
        />
        {isEditable && (
          <>
            <Button
              grow
              look="secondary"
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigator.navigate(ITEM_ROUTES[kind].editor, { id })}
            />
            <Button
              grow
              look="secondary"
              icon="archive-outline"
              label={t(`item.${shelving}`)}
              onPress={() => moveAndLeave(shelving)}
            />
          </>
        )}
      </Wrap>
      {footer}
    </ScrollScreen>
  );
}
