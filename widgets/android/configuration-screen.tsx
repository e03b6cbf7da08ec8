import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AppLockGate from '@/components/lock/app-lock-gate';
import NoticeBar from '@/components/ui/dialog/notice-bar';
import IconButton from '@/components/ui/icon-button';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import Text from '@/components/ui/text';
import ThemeProvider from '@/components/ui/theme-provider';
import { SPACE } from '@/constants/tokens';
import type { WidgetName } from '@/domain/widgets/feed';
import { useOpening } from '@/hooks/start-up/use-opening';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { saveSelection } from '@/services/widgets/selection';
import { CHOICES_QUERY } from '@/stores/widget-queries';

import ItemPicker from './item-picker';

interface Props {
  readonly name: WidgetName;
  readonly widgetId: number;
  readonly onFinish: (result: 'ok' | 'cancel') => void;
}

/** The root of the activity that the launcher opens when a widget is added or reconfigured. */
export default function ConfigurationScreen({ name, widgetId, onFinish }: Props) {
  const { t } = useLanguage();
  const runAction = useAction();
  const startup = useOpening();
  const choices = useQuery(CHOICES_QUERY, name, widgetId);

  async function selectItem(itemId: string | null) {
    const isSaved = await runAction(async (services) => {
      await saveSelection(services, widgetId, itemId);
      await services.widgets.refresh(name);
    }, 'save');
    if (isSaved) onFinish('ok');
  }

  if (startup.status === 'loading') return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <AppLockGate>
          <Screen>
            <View style={styles.header}>
              <IconButton
                icon="close"
                label={t('common.cancel')}
                onPress={() => onFinish('cancel')}
              />
              <Text
                variant="heading"
                role="heading"
                maxFontSizeMultiplier={1.5}
                style={styles.title}
              >
                {t('widgets.picker.title')}
              </Text>
            </View>
            <Loaded from={choices}>
              {(data) => <ItemPicker {...data} onSelect={selectItem} />}
            </Loaded>
          </Screen>
        </AppLockGate>
        <NoticeBar />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  title: { flex: 1 },
});
