import Button from '@/components/ui/button';
import Row, { type RowProps } from '@/components/ui/list/row';
import Lines from '@/components/ui/page/lines';
import { useLanguage } from '@/hooks/use-language';

import Dialog from './dialog';

export interface MenuAction extends Pick<RowProps, 'label' | 'icon' | 'hint' | 'tone'> {
  readonly onPress: () => void;
}

interface Props {
  readonly title: string;
  readonly actions: readonly MenuAction[];
  /** Also called just before the chosen action. */
  readonly onDismiss: () => void;
}

/** A dialog that offers a few actions. */
export default function ActionSheet({ title, actions, onDismiss }: Props) {
  const { t } = useLanguage();
  const choose = (action: MenuAction) => {
    onDismiss();
    action.onPress();
  };
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <Lines>
        {actions.map((action) => (
          <Row key={action.label} {...action} onPress={() => choose(action)} />
        ))}
      </Lines>
      <Button look="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
