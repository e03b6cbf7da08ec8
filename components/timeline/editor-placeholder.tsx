import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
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
