import { use, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLanguage } from '@/hooks/use-language';
import { describeInvalid } from '@/services/errors';

import { ErrorViewsContext } from './form-content';

interface Props {
  /** A failed schema rule, as a form gives it. */
  readonly rule?: string;
  /** Or finished words. */
  readonly message?: string;
}

export default function FieldError({ rule, message }: Props) {
  const { t } = useLanguage();
  const words = rule ? describeInvalid(t, rule) : message;
  const errorViews = use(ErrorViewsContext);
  useAnnouncement(words);

  const viewRef = useRef<View>(null);
  useLayoutEffect(() => {
    const view = viewRef.current;
    if (!words || !view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, words]);

  if (!words) return null;
  return (
    <View ref={viewRef} accessible role="alert" aria-live="assertive" style={styles.error}>
      <Icon name="alert-circle-outline" size={SIZE.smallIcon} tone="danger" />
      <Text variant="small" tone="danger" style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
  words: { flex: 1 },
});
