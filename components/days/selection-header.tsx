import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import IconButton from '@/components/ui/icon-button';
import TabHeader from '@/components/ui/screen/tab-header';
import { useDaySelection } from '@/hooks/days/use-day-selection';
import { useIsScreenVisible } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedValue } from '@/hooks/use-retained-state';

/** Replaces the Days header in selection mode. */
export default function SelectionHeader() {
  const { t } = useLanguage();
  const isVisible = useIsScreenVisible();
  const { visibleIds, selectedIds, setSelection, endSelection } = useDaySelection();
  const isAllSelected = selectedIds.length > 0 && selectedIds.length === visibleIds.length;
  // The selection survives a recreated Android activity, and is disposed of by a new launch.
  useRetainedValue('selection', () => null, endSelection);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      endSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, endSelection]);

  return (
    <TabHeader title={t('selection.count', { count: selectedIds.length })}>
      <IconButton
        icon={isAllSelected ? 'checkbox-multiple-marked' : 'checkbox-multiple-marked-outline'}
        tone={isAllSelected ? 'accent' : 'ink'}
        label={t(isAllSelected ? 'selection.selectNone' : 'selection.selectAll')}
        onPress={() => setSelection(isAllSelected ? [] : visibleIds)}
      />
      <IconButton icon="close" label={t('selection.end')} onPress={endSelection} />
    </TabHeader>
  );
}
