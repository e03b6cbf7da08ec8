import { Fragment, type ReactNode } from 'react';

import type { ItemKind, ItemRef, RecordOf } from '@/domain/records/kinds';
import { useItem } from '@/hooks/items/use-item';
import { useLanguage } from '@/hooks/use-language';

import EmptyState from './empty-state';
import Loaded from './loaded';
import Screen from './screen';
import TopBar from './top-bar';

interface Props<K extends ItemKind> extends ItemRef<K> {
  /** Set by an editor, whose unsaved edits must outlive a relock or a deletion elsewhere. */
  readonly editing?: boolean;
  /** Draws the whole screen. */
  readonly children: (item: RecordOf<K>) => ReactNode;
}

/** Every screen about one item stands behind this, which says so when it is missing or locked. */
export default function ItemGate<K extends ItemKind>({ kind, id, children }: Props<K>) {
  const { t } = useLanguage();
  const opened = useItem(kind, id);
  if (opened.data?.status === 'found')
    return <Fragment key={id}>{children(opened.data.item)}</Fragment>;
  return (
    <Screen>
      <TopBar />
      <Loaded from={opened}>
        {() => (
          <EmptyState
            icon="file-question-outline"
            title={t('item.missingTitle')}
            message={t('item.missingMessage')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
