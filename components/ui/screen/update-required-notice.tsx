import { createContext } from 'react';
import { StyleSheet } from 'react-native';

import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { MAX_BAR_TEXT_SCALE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { usePageMargin } from '@/hooks/use-page-margin';
import { useTheme } from '@/hooks/use-theme';

/** Whether a newer app version has changed the item of the enclosing `ItemGate`. */
export const UpdateRequiredContext = createContext(false);

export default function UpdateRequiredNotice() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const marginHorizontal = usePageMargin();
  return (
    <Page spine={colors.accent} style={[styles.notice, { marginHorizontal }]}>
      <Text variant="small" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
        {t('errors.updateToEdit')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACE.sm } });
