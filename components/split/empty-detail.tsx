import { StyleSheet, View } from 'react-native';

import Page from '@/components/ui/page/page';
import Screen from '@/components/ui/screen/screen';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import type { ItemKind } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

const RULE_COUNT = 14;
const HINT_RULE_INDEX = 5;

/** The blank ruled page in the detail pane while no item is selected. */
export default function EmptyDetail({ kind }: { readonly kind: ItemKind }) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  return (
    <Screen>
      <Page style={styles.page}>
        {Array.from({ length: RULE_COUNT }, (_, index) => (
          <View key={index} style={[styles.rule, { borderBottomColor: colors.rule }]}>
            {index === HINT_RULE_INDEX && (
              <Text variant="note" tone="muted" centered>
                {t(`item.emptyDetail.${kind}`)}
              </Text>
            )}
          </View>
        ))}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, margin: SPACE.lg, marginBottom: SPACE.xl, paddingBottom: SPACE.xxl },
  rule: { flexGrow: 1, flexBasis: 0, justifyContent: 'flex-end', borderBottomWidth: SIZE.line },
});
