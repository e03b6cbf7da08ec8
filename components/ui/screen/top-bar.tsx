import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import TextScaleLimit from '@/components/ui/text-scale-limit';
import { MAX_BAR_TEXT_SCALE, SPACE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useSplitPane } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';

export interface TopBarProps {
  readonly title?: string;
  readonly exit?: 'back' | 'close';
  readonly actions?: ReactNode;
}

export default function TopBar({ title, exit = 'back', actions }: TopBarProps) {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const paneSide = useSplitPane()?.side;
  return (
    <TextScaleLimit maxScale={MAX_BAR_TEXT_SCALE}>
      <View style={styles.bar}>
        {paneSide !== 'detail' && (
          <IconButton
            icon={exit === 'back' ? 'arrow-left' : 'close'}
            label={t(`common.${exit}`)}
            // In the list pane, `goBack` would only close the detail beside it.
            onPress={paneSide === 'list' ? navigator.popToTop : navigator.goBack}
          />
        )}
        <View style={styles.title}>
          {title ? (
            <Text variant="heading" role="heading">
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  title: { flex: 1 },
});
