import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Lines from '@/components/ui/page/lines';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';

interface Props {
  readonly title?: string;
  readonly spine?: string;
  readonly children: ReactNode;
}

/** A page of rows, under an optional caption. */
export default function Section({ title, spine, children }: Props) {
  return (
    <View>
      {title ? (
        <Text variant="caption" role="heading" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Page spine={spine} style={styles.page}>
        <Lines>{children}</Lines>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACE.xs },
  page: { paddingVertical: 0 },
});
