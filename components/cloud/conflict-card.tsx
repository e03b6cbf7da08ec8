import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { usePendingConflicts } from '@/hooks/cloud/use-conflict-notice';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { describeConflicts } from '@/services/sync/describe-conflicts';

export default function ConflictCard() {
  const language = useLanguage();
  const conflicts = usePendingConflicts();
  const navigator = useNavigator();
  const runAction = useAction();

  function openTrash() {
    navigator.navigate('Trash');
    void runAction(({ sync }) => sync.acknowledgeConflicts(), 'tap');
  }

  if (conflicts.length === 0) return null;
  return (
    <Page style={styles.card}>
      <Text>{describeConflicts(language, conflicts)}</Text>
      <Button
        look="secondary"
        icon="trash-can-outline"
        label={language.t('sync.openTrash')}
        onPress={openTrash}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
});
