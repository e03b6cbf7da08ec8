import { useLanguage } from '@/hooks/use-language';

/** The adjacent rows that a row can swap with. */
export interface Neighbours {
  readonly previousId?: string;
  readonly nextId?: string;
}

/** "Move up" and "Move down": the menu and screen-reader equivalents of a drag. */
export function useMoveActions(
  { previousId, nextId }: Neighbours,
  moveTo: (targetId: string) => unknown,
) {
  const { t } = useLanguage();
  const directions = [
    { targetId: previousId, label: t('days.actions.moveUp'), icon: 'arrow-up' },
    { targetId: nextId, label: t('days.actions.moveDown'), icon: 'arrow-down' },
  ] as const;
  return directions.flatMap(({ targetId, label, icon }) =>
    targetId ? [{ label, icon, onPress: () => moveTo(targetId) }] : [],
  );
}
