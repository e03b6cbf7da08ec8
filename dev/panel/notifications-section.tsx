import { useEffect, useState } from 'react';

import { notificationPermission } from '@/dev/stand-ins/notifier';
import type { Workbench } from '@/dev/workbench';
import type { LocalNotification, NotificationPermission } from '@/services/ports/notifier';

import KnobSelect from './knob-select';

const PERMISSIONS: readonly NotificationPermission[] = ['granted', 'denied', 'undetermined'];
const VISIBLE_COUNT = 5;

export default function NotificationsSection({ services, ports: { notifier, clock } }: Workbench) {
  const [next, setNext] = useState<LocalNotification>();
  const [presented, setPresented] = useState<LocalNotification[]>([]);

  useEffect(() => {
    async function loadLists() {
      setNext((await services.reminders.listUpcoming())[0]);
      setPresented(await notifier.getPresented());
    }
    void loadLists();
    return services.events.on('reminders', loadLists);
  }, [services, notifier]);

  // On a phone, returning from system Settings triggers this refresh.
  function setPermission(permission: NotificationPermission) {
    notificationPermission.set(permission);
    void services.reminders.refresh();
  }

  function sendResponse(notification: LocalNotification, actionId: string | null) {
    notifier.sendResponse({ notification, actionId });
    setPresented(presented.filter(({ id }) => id !== notification.id));
  }

  return (
    <fieldset>
      <legend>Notifications</legend>
      <KnobSelect
        label="Notification permission"
        knob={{ get: notificationPermission.get, set: setPermission }}
        choices={PERMISSIONS}
      />
      <button onClick={() => Notification.requestPermission()}>Allow desktop notifications</button>
      {next && (
        <button onClick={() => clock.moveTo(next.fireAt)}>Advance to the next reminder</button>
      )}
      {presented.slice(-VISIBLE_COUNT).map((notification) => {
        const {
          id,
          fireAt,
          title,
          body,
          options: { action },
        } = notification;
        return (
          <div key={id} role="group" aria-label={`Delivered: ${title}`}>
            <p>
              {new Date(fireAt).toLocaleString()} <strong>{title}</strong> {body}
            </p>
            <button onClick={() => sendResponse(notification, null)}>Tap</button>{' '}
            <button onClick={() => notifier.relaunchWithResponse({ notification, actionId: null })}>
              Tap from a cold start
            </button>{' '}
            {action && (
              <button onClick={() => sendResponse(notification, action.id)}>{action.label}</button>
            )}
          </div>
        );
      })}
    </fieldset>
  );
}
