import Button from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';

export default function SendTestButton() {
  const { t } = useLanguage();
  const runAction = useAction();
  return (
    <Button
      look="secondary"
      icon="bell-ring-outline"
      label={t('reminders.test.send')}
      onPress={() => runAction(({ reminders }) => reminders.sendTest(), 'tap')}
    />
  );
}
