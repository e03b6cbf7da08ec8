import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

type UpdateDialogCount = (update: (dialogCount: number) => number) => void;

const DialogCountContext = createContext<UpdateDialogCount | null>(null);

/** Counts the calling dialog as open in the nearest `DialogHost` while it is mounted. */
export function useDialogRegistration(): void {
  const updateDialogCount = use(DialogCountContext);
  useEffect(() => {
    updateDialogCount?.((dialogCount) => dialogCount + 1);
    return () => updateDialogCount?.((dialogCount) => dialogCount - 1);
  }, [updateDialogCount]);
}

/** Renders dialogs above `children`, which VoiceOver and TalkBack skip while one is open. */
export default function DialogHost({ children }: PropsWithChildren) {
  const [dialogCount, setDialogCount] = useState(0);
  const isCovered = dialogCount > 0;
  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View
          // A flattened view would reparent its native children when these properties change.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </DialogCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
