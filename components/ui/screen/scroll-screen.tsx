import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
  /** Keeps a focused field above the keyboard. Its worklets are slow to mount, so it is opt-in. */
  readonly hasTextFields?: boolean;
  readonly children: ReactNode;
}

/** A top bar over pages that scroll. */
export default function ScrollScreen({ banner, hasTextFields, children, ...topBar }: Props) {
  const bottom = useBottomInset();
  const paddingHorizontal = usePageMargin();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = (
    <FormContent
      scrollRef={scrollRef}
      style={[styles.pages, { paddingHorizontal, paddingBottom: bottom + SPACE.xl }]}
    >
      {children}
    </FormContent>
  );
  return (
    <Screen>
      <TopBar {...topBar} />
      {banner}
      {hasTextFields ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={SIZE.row}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.container}
        >
          {content}
        </KeyboardAwareScrollView>
      ) : (
        <ScrollView ref={scrollRef} contentContainerStyle={styles.container}>
          {content}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  pages: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.xs },
});
