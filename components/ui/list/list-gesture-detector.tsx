import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';

const ContentContext = createContext<ReactNode>(null);

function Content() {
  return use(ContentContext);
}

type Props = Pick<ComponentProps<typeof GestureDetector>, 'gesture' | 'children'>;

/**
 * `GestureDetector` serializes its worklets on every render. `children` therefore bypass it through
 * a context, and a change of the list's data does not render it.
 */
export default function ListGestureDetector({ gesture, children }: Props) {
  return (
    <ContentContext value={children}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Content />
      </GestureDetector>
    </ContentContext>
  );
}
