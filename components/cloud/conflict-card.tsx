import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly count: number;
}

export default function ConflictCard({ count }: Props) {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const runAction = useAction();

  function openTrash() {
    navigator.navigate('Trash');
    void runAction(({ sync }) => sync.acknowledgeConflicts(), 'tap');
  }

  return (
    <Page style={styles.card}>
      <Text>{t('sync.conflicts', { count })}</Text>
      <Button
        look="secondary"
        icon="trash-can-outline"
        label={t('sync.openTrash')}
        onPress={openTrash}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
});
