import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useAction } from '@/hooks/use-action';

/** Returns a function that authenticates and then opens the Archive. A cancel does not navigate. */
export function useOpenArchive(): () => void {
  const navigator = useNavigator();
  const runAction = useAction();
  return () =>
    void runAction(async ({ lock }) => {
      if (await lock.unlock()) navigator.navigate('Archive');
    });
}
