import IconButton from '@/components/ui/icon-button';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';

export default function SearchButton() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  return (
    <IconButton
      icon="magnify"
      label={t('screens.search')}
      onPress={() => navigator.navigate('Search')}
    />
  );
}
