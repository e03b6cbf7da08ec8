import { useState, type ReactNode } from 'react';

import { belongsToArchive } from '@/domain/records/items';
import type { ItemKind, ItemRef, RecordOf } from '@/domain/records/kinds';
import { useIsUpdateRequired } from '@/hooks/items/use-is-update-required';
import { useItem } from '@/hooks/items/use-item';
import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { useLockSession } from '@/hooks/lock/use-lock-session';
import { useLanguage } from '@/hooks/use-language';

import HideableScreen from './hideable-screen';
import Loaded from './loaded';
import LockedState from './locked-state';
import Screen from './screen';
import TopBar from './top-bar';
import UnavailableItem from './unavailable-item';
import { UpdateRequiredContext } from './update-required-notice';

interface Props<K extends ItemKind> extends ItemRef<K> {
  /** Keeps `children` mounted, so unsaved edits survive a relock or a deletion on another device. */
  readonly editing?: boolean;
  /** Renders the whole screen. */
  readonly children: (item: RecordOf<K>) => ReactNode;
}

function GateContent<K extends ItemKind>({ kind, id, editing, children }: Props<K>) {
  const { t } = useLanguage();
  const isLocked = useIsLocked();
  const result = useItem(kind, id);
  const foundItem = result.data?.status === 'found' ? result.data.item : undefined;

  const [editedItem, setEditedItem] = useState<RecordOf<K>>();
  if (editing && foundItem && foundItem !== editedItem) setEditedItem(foundItem);

  const item = foundItem ?? editedItem;
  const isArchived = item !== undefined && belongsToArchive(item);
  const isHidden = result.data?.status === 'locked' || (isLocked && isArchived);
  // Without an item, the result is loading or may be an item trashed from the Archive.
  useLockSession(!item || isHidden || isArchived);

  if (!editing && item && !isHidden) return children(item);
  return (
    <>
      {editing && item && <HideableScreen isHidden={isHidden}>{children(item)}</HideableScreen>}
      {(isHidden || !item) && (
        <Screen>
          <TopBar />
          {isHidden ? (
            <LockedState title={t('lock.itemLocked')} message={editedItem && t('lock.editsKept')} />
          ) : (
            <Loaded from={result}>
              {({ status }) => (
                <UnavailableItem kind={kind} id={id} isTrashed={status === 'trashed'} />
              )}
            </Loaded>
          )}
        </Screen>
      )}
    </>
  );
}

/** Wraps every screen about one item, and replaces it when the item is locked, trashed or missing. */
export default function ItemGate<K extends ItemKind>(props: Props<K>) {
  const isUpdateRequired = useIsUpdateRequired(props);
  return (
    <UpdateRequiredContext value={isUpdateRequired}>
      <GateContent key={`${props.kind}/${props.id}`} {...props} />
    </UpdateRequiredContext>
  );
}
