import { useAction } from '@/hooks/use-action';

export function useUnlock(): () => void {
  const runAction = useAction();
  return () => void runAction(({ lock }) => lock.unlock());
}
