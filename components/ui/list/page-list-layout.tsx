import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { ADD_BUTTON_ROOM } from './add-button';

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: ADD_BUTTON_ROOM },
  separator: { height: SPACE.md },
});

function Separator() {
  return <View style={styles.separator} />;
}

/** The list props that space pages apart, and leave room for the add button. */
export const PAGE_LIST_LAYOUT = {
  ItemSeparatorComponent: Separator,
  contentContainerStyle: styles.content,
};
