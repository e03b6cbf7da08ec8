import { createContext, useEffect, useRef, useState, type RefObject } from 'react';
import { View, type ScrollView, type ViewProps } from 'react-native';

import { SIZE } from '@/constants/tokens';
import { useServices } from '@/hooks/use-services';
import { formStore } from '@/stores/form-store';

/** The space kept above an error, so that its field is visible too. */
const FIELD_CLEARANCE = 3 * SIZE.row;

/** The views of the errors that are displayed in the enclosing `FormContent`. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

interface Props extends ViewProps {
  readonly scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
}

/** The only child of a scroll view. Scrolls it to the first `FieldError` after an invalid submit. */
export default function FormContent({ scrollRef, ...viewProps }: Props) {
  const services = useServices();
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);

  // Subscribed, because a submit from before this content mounted must not scroll it.
  useEffect(
    () => formStore(services).subscribe((state) => setInvalidSubmitCount(state.invalidSubmitCount)),
    [services],
  );

  useEffect(() => {
    const content = contentRef.current;
    if (invalidSubmitCount === 0 || errorViews.size === 0 || !content) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - FIELD_CLEARANCE) }),
    );
  }, [invalidSubmitCount, errorViews, scrollRef]);

  return (
    <ErrorViewsContext value={errorViews}>
      <View ref={contentRef} {...viewProps} />
    </ErrorViewsContext>
  );
}
