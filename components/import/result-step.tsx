import Button from '@/components/ui/button';
import FieldError from '@/components/ui/form/field-error';
import EmptyState from '@/components/ui/list/empty-state';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import type { ImportResult } from '@/services/import/commit';

const SUMMARY_KINDS = [
  'day',
  'moment',
  'entry',
  'goal',
  'photo',
  'checkIn',
  'category',
  'timeline',
] as const;

interface Props {
  readonly result: ImportResult;
  readonly isUndoing: boolean;
  readonly onUndo: () => void;
  readonly onChooseFile: () => void;
}

export default function ResultStep({ result, isUndoing, onUndo, onChooseFile }: Props) {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const { records, unreadablePhotoCount } = result;
  const summary = SUMMARY_KINDS.filter((kind) => records[kind].length > 0)
    .map((kind) => t(`importing.added.${kind}`, { count: records[kind].length }))
    .join(' · ');
  return (
    <Screen>
      <TopBar title={t('screens.import')} />
      <EmptyState
        icon="check-circle-outline"
        title={t('importing.doneTitle')}
        message={summary || t('importing.allHere')}
      >
        {unreadablePhotoCount > 0 && (
          <FieldError message={t('importing.unreadablePhotos', { count: unreadablePhotoCount })} />
        )}
        <Button label={t('common.done')} onPress={navigator.goBack} />
        <Button
          look="secondary"
          icon="undo"
          label={t('common.undo')}
          busy={isUndoing}
          onPress={onUndo}
        />
        <Button
          look="quiet"
          label={t('importing.chooseFile')}
          disabled={isUndoing}
          onPress={onChooseFile}
        />
      </EmptyState>
    </Screen>
  );
}
