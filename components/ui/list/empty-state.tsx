import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/icon';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';

import { ADD_BUTTON_ROOM } from './add-button';

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  /** Full-width content above the emblem. */
  readonly header?: ReactNode;
  /** Buttons for what to do next. */
  readonly children?: ReactNode;
  /** Full-width pages, in place of `children`. */
  readonly footer?: ReactNode;
}

/** Fills a screen that has nothing else to show: no items, an error, a lock. */
export default function EmptyState({ icon, title, message, header, children, footer }: Props) {
  return (
    <ScrollView contentContainerStyle={[styles.state, footer ? styles.withFooter : null]}>
      {header && <View style={styles.header}>{header}</View>}
      <Page style={[styles.emblem, footer ? styles.smallEmblem : null]}>
        <Icon name={icon} size={SIZE.touch} tone="accent" />
      </Page>
      <Text variant="headline" role="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      <View style={footer ? styles.footer : styles.actions}>{footer ?? children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
    paddingBottom: ADD_BUTTON_ROOM,
  },
  emblem: { padding: SPACE.xl, marginBottom: SPACE.lg, transform: [{ rotate: '-4deg' }] },
  withFooter: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg, gap: SPACE.xs },
  smallEmblem: { padding: SPACE.lg, marginBottom: SPACE.sm },
  header: { alignSelf: 'stretch' },
  footer: { alignSelf: 'stretch', gap: SPACE.md, marginTop: SPACE.md },
  message: { maxWidth: SIZE.dialog },
  actions: { gap: SPACE.sm, marginTop: SPACE.sm, maxWidth: '100%' },
});
