import Button from '@/components/ui/button';
import Loaded from '@/components/ui/loaded';
import Screen from '@/components/ui/screen';
import TopBar from '@/components/ui/top-bar';
import { useLockSession } from '@/hooks/lock/use-lock-session';
import { useDeleteForever } from '@/hooks/trash/use-delete-forever';
import { useTrash } from '@/hooks/trash/use-trash';
import { useLanguage } from '@/hooks/use-language';

import TrashList from './trash-list';

export default function TrashPage() {
  const { t } = useLanguage();
  const trash = useTrash();
  const { emptyTrash } = useDeleteForever();
  useLockSession();

  return (
    <Screen>
      <TopBar
        title={t('screens.trash')}
        actions={
          trash.data &&
          trash.data.items.length > 0 && (
            <Button
              pill
              look="secondary"
              label={t('trash.emptyAction')}
              onPress={() => emptyTrash(trash.data)}
            />
          )
        }
      />
      <Loaded from={trash}>{(contents) => <TrashList {...contents} />}</Loaded>
    </Screen>
  );
}
