import { StyleSheet } from 'react-native';

import Text from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';

interface Props {
  readonly url: string;
  readonly children: string;
}

/** An address inside a note, which opens in the browser. */
export default function WebLink({ url, children }: Props) {
  const runAction = useAction();
  return (
    <Text
      role="link"
      variant="note"
      tone="accent"
      style={styles.link}
      onPress={() => runAction(({ ports }) => ports.device.openUrl(url), 'tap')}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
