import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import Page from '@/components/ui/page/page';
import { SPACE } from '@/constants/tokens';
import { useTodayContent } from '@/hooks/days/use-today-content';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { todayLayoutStore } from '@/stores/today-layout-store';

import TodayPage from './today-page';

function Placeholder() {
  const hasSpace = useAppStore(todayLayoutStore, (layout) => layout.reservedHeight > 0);
  return hasSpace ? <Page style={styles.placeholder} /> : null;
}

function MeasuredContent() {
  const { t } = useLanguage();
  const content = useTodayContent();
  const reportHeight = useAppStore(todayLayoutStore, (layout) => layout.reportContentHeight);
  if (content.status === 'loading') return <Placeholder />;
  return (
    <View
      // A detached screen can report an empty frame.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && reportHeight(layout.height)}
      style={styles.content}
    >
      {content.status === 'ready' ? (
        <TodayPage content={content.data} />
      ) : (
        <View style={styles.failure}>
          <Section>
            <Row label={t('today.loadFailed')} value={t('common.retry')} onPress={content.retry} />
          </Section>
        </View>
      )}
    </View>
  );
}

/** Reserves Today's space in the Days list. Its reads and views start after the first paint. */
export default function TodayHeader() {
  const isListPainted = useDeferredValue(true, false);
  const height = useAppStore(todayLayoutStore, (layout) => layout.reservedHeight);
  const isClipped = useAppStore(todayLayoutStore, (layout) => (layout.contentHeight ?? 0) > height);
  return (
    <View style={[{ height }, (isClipped || height === 0) && styles.clipped]}>
      {isListPainted ? <MeasuredContent /> : <Placeholder />}
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
  placeholder: { flex: 1, marginBottom: SPACE.md },
  failure: { paddingBottom: SPACE.md },
});
