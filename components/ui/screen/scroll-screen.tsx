import { useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import FormContent from '@/components/ui/form/form-content';
import { SIZE, SPACE } from '@/constants/tokens';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { usePageMargin } from '@/hooks/use-page-margin';

import Screen from './screen';
import TopBar, { type TopBarProps } from './top-bar';

interface Props extends TopBarProps {
  /** Stays in view between the top bar and the pages. */
  readonly banner?: ReactNode;
  readonly children: ReactNode;
}

/** A top bar over pages that scroll, and that keep a focused field above the keyboard. */
export default function ScrollScreen({ banner, children, ...topBar }: Props) {
  const bottom = useBottomInset();
  const paddingHorizontal = usePageMargin();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  return (
    <Screen>
      <TopBar {...topBar} />
      {banner}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={SIZE.row}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <FormContent
          scrollRef={scrollRef}
          style={[styles.pages, { paddingHorizontal, paddingBottom: bottom + SPACE.xl }]}
        >
          {children}
        </FormContent>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  pages: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.xs },
});
