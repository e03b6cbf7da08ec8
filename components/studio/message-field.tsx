import Row from '@/components/ui/list/row';
import type { ItemRef } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState } from '@/hooks/use-retained-state';

import MessageDialog from './message-dialog';

interface Props {
  readonly itemRef: ItemRef;
  readonly message: string | null;
}

/** Edits in a dialog, because the fixed preview and the keyboard leave no room for a field. */
export default function MessageField({ itemRef, message }: Props) {
  const { t } = useLanguage();
  const [isEditing, setIsEditing] = useRetainedState('isEditingCardMessage', false);
  return (
    <>
      <Row
        icon="pencil-outline"
        label={t(message ? 'studio.message.title' : 'studio.message.add')}
        hint={message ?? undefined}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <MessageDialog
          itemRef={itemRef}
          savedMessage={message}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
