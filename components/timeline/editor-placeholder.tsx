import Loaded from '@/components/ui/loaded';
import Screen from '@/components/ui/screen';
import TopBar from '@/components/ui/top-bar';
import type { Loadable } from '@/stores/query';

/** The loading or error state of an editor whose draft has not been read. */
export default function EditorPlaceholder({ result }: { readonly result: Loadable<unknown> }) {
  return (
    <Screen>
      <TopBar exit="close" />
      <Loaded from={result}>{() => null}</Loaded>
    </Screen>
  );
}
