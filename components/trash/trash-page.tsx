import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import { SPACE } from '@/constants/tokens';
import { useLockSession, useRelockOnUnmount } from '@/hooks/lock/use-lock-session';
import { useDeleteForever } from '@/hooks/trash/use-delete-forever';
import { useTrash } from '@/hooks/trash/use-trash';
import { useLanguage } from '@/hooks/use-language';

import TrashList from './trash-list';

export default function TrashPage() {
  const { t } = useLanguage();
  const { result: trash, loadMore } = useTrash();
  const { emptyTrash, isDeleting } = useDeleteForever();
  useLockSession();
  useRelockOnUnmount();

  return (
    <Screen>
      <TopBar
        title={t('screens.trash')}
        actions={
          trash.data &&
          trash.data.items.length > 0 && (
            <View style={styles.action}>
              <Button
                pill
                look="secondary"
                busy={isDeleting}
                label={t('trash.emptyAction')}
                onPress={() => emptyTrash(trash.data)}
              />
            </View>
          )
        }
      />
      <Loaded from={trash}>
        {(contents) => <TrashList {...contents} onEndReached={() => loadMore(contents)} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { marginRight: SPACE.sm } });
