import { StyleSheet, TextInput } from 'react-native';

import Icon from '@/components/ui/icon';
import IconButton from '@/components/ui/icon-button';
import Page from '@/components/ui/page/page';
import { getScaledType } from '@/constants/theme';
import { SIZE, SPACE, TYPE } from '@/constants/tokens';
import { withoutNul } from '@/domain/text';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { usePageMargin } from '@/hooks/use-page-margin';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly value: string;
  readonly onChange: (text: string) => void;
}

export default function SearchField({ value, onChange }: Props) {
  const { t } = useLanguage();
  const isNarrowLayout = useIsNarrowLayout();
  const marginHorizontal = usePageMargin();
  const { colors, scheme, textScale } = useTheme();
  return (
    <Page style={[styles.field, { marginHorizontal }]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        allowFontScaling={false}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        aria-label={t('screens.search')}
        placeholder={t(isNarrowLayout ? 'screens.search' : 'search.placeholder')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        value={value}
        onChangeText={(text) => onChange(withoutNul(text))}
        style={[
          styles.input,
          { color: colors.ink, fontSize: getScaledType('body', textScale).fontSize },
        ]}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginBottom: SPACE.sm,
    paddingVertical: 0,
    paddingRight: SPACE.xs,
  },
  input: {
    flex: 1,
    minHeight: SIZE.row,
    padding: 0,
    fontFamily: TYPE.body.fontFamily,
  },
});
