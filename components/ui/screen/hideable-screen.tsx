import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import DialogHost from '@/components/ui/dialog/dialog-host';

interface Props {
  readonly isHidden: boolean;
  readonly children: ReactNode;
}

/** Hides a screen and its dialogs from view and from screen readers, while keeping their state. */
export default function HideableScreen({ isHidden, children }: Props) {
  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <View aria-hidden={isHidden} style={isHidden ? styles.hidden : styles.visible}>
      <DialogHost>{children}</DialogHost>
    </View>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
