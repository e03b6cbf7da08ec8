import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/list/empty-state';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly onRetry: () => void;
  readonly onChooseFile: () => void;
}

export default function ContactsDeniedStep({ onRetry, onChooseFile }: Props) {
  const { t } = useLanguage();
  const runAction = useAction();
  return (
    <Screen>
      <TopBar title={t('screens.import')} />
      <EmptyState
        icon="card-account-details-outline"
        title={t('importing.contacts.deniedTitle')}
        message={t('importing.contacts.deniedMessage')}
      >
        <Button
          label={t('common.openSettings')}
          onPress={() => runAction(({ ports }) => ports.device.openSettings('app'))}
        />
        <Button
          look="secondary"
          icon="file-outline"
          label={t('importing.chooseFile')}
          onPress={onChooseFile}
        />
        <Button look="quiet" label={t('importing.contacts.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
