import Button from '@/components/ui/button';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

/** The way from an empty list to the importer. */
export default function ImportLink() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  return (
    <Button
      look="quiet"
      icon="import"
      label={t('screens.import')}
      onPress={() => navigator.navigate('Import')}
    />
  );
}
