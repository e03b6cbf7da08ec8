import { createRoot } from 'react-dom/client';

import { SECOND_MS } from '@/constants/time';
import type { Stop } from '@/services/ports/clock';
import type { LocalNotification } from '@/services/ports/notifier';

import './notification-banner.css';

const DISPLAY_MS = 6 * SECOND_MS;

/** Shows a banner in the page, and a desktop notification if the browser allows it. */
export function showBanner(
  { id, title, body, options: { action } }: LocalNotification,
  onResponse: (actionId: string | null) => void,
): Stop {
  if (document.hidden && Notification.permission === 'granted') {
    new Notification(title, { body, tag: id, silent: true }).addEventListener('click', () => {
      window.focus();
      onResponse(null);
    });
  }

  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  root.render(
    <aside id="dev-notification" aria-label="Notification">
      <button onClick={() => onResponse(null)}>
        <strong>{title}</strong> {body}
      </button>
      {action && <button onClick={() => onResponse(action.id)}>{action.label}</button>}
    </aside>,
  );

  const timer = setTimeout(closeBanner, DISPLAY_MS);
  function closeBanner() {
    clearTimeout(timer);
    root.unmount();
    container.remove();
  }
  return closeBanner;
}
