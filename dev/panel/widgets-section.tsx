import { lazy, Suspense, useState } from 'react';

import type { Workbench } from '@/dev/workbench';

const Gallery = lazy(() => import('@/dev/widgets/gallery'));

export default function WidgetsSection(props: Workbench) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <fieldset>
      <legend>Widgets</legend>
      <button onClick={() => setIsOpen(true)}>Open the widget gallery</button>
      <Suspense>{isOpen && <Gallery {...props} onClose={() => setIsOpen(false)} />}</Suspense>
    </fieldset>
  );
}
