import { lazy, useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { OPEN_SETTINGS_EVENT } from '@/dev/stand-ins/device';
import type { Workbench } from '@/dev/workbench';

import './panel.css';

const Sections = lazy(() => import('./sections'));

function Panel(workbench: Workbench) {
  const [open, setOpen] = useState(false);
  useEffect(() => window.addEventListener(OPEN_SETTINGS_EVENT, () => setOpen(true)), []);
  return (
    <>
      <button
        className="handle"
        aria-label="Developer panel"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      >
        {open ? 'close' : 'dev'}
      </button>
      {open && (
        <aside aria-label="Developer panel">
          <Sections {...workbench} />
        </aside>
      )}
    </>
  );
}

/** The panel has a root of its own, and its handle sits where a phone has its notch. */
export function mountPanel(workbench: Workbench): void {
  const host = document.body.appendChild(document.createElement('div'));
  host.id = 'dev-panel';
  createRoot(host).render(<Panel {...workbench} />);
}
