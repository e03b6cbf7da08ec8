import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Backdrop from '@/components/backdrop';
import EntranceView from '@/components/ui/list/entrance-view';
import { SIZE, SPACE } from '@/constants/tokens';
import { useSplitPane } from '@/hooks/navigation/use-split-pane';

interface Props extends PropsWithChildren {
  /** The width limit, in columns. */
  readonly columnCount?: 1 | 2;
}

/** The desk: the backdrop, and one column clear of the status bar and the notch. */
export default function Screen({ columnCount = 1, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  // The split layout draws one backdrop and applies the side insets for both panes.
  const fillsWindow = useSplitPane() === null;
  return (
    <View
      style={[
        styles.desk,
        { paddingTop: Math.max(top, SPACE.lg) },
        fillsWindow && { paddingLeft: left, paddingRight: right },
      ]}
    >
      {fillsWindow && <Backdrop />}
      <EntranceView style={[styles.column, { maxWidth: columnCount * SIZE.column }]}>
        {children}
      </EntranceView>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  column: { flex: 1, width: '100%' },
});
