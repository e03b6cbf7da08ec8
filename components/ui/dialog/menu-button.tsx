import { useState } from 'react';

import IconButton from '@/components/ui/icon-button';

import ActionSheet, { type MenuAction } from './action-sheet';

interface Props {
  readonly label: string;
  readonly actions: readonly MenuAction[];
}

export default function MenuButton({ label, actions }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setOpen(true)} />
      {open && <ActionSheet title={label} actions={actions} onDismiss={() => setOpen(false)} />}
    </>
  );
}
