/** An in-memory Notifier that delivers as the test clock advances. */
export function createTestNotifier({ clock }) {
  const scheduled = new Map();
  const presented = new Map();
  const deliveryListeners = new Set<() => void>();

  function cancelNotification(id) {
    scheduled.get(id)?.cancelTimer();
    scheduled.delete(id);
  }

  function deliverNotification(notification) {
    scheduled.delete(notification.id);
    presented.set(notification.id, notification);
    notifier.deliveries.push({ ...notification, deliveredAt: clock.now() });
    deliveryListeners.forEach((listener) => listener());
  }

  const notifier = {
    permission: 'granted',
    /** Every notification delivered so far, in order. */
    deliveries: [],
    /** Simulates an Android force stop: the pending list stays, but its alarms are gone. */
    dropAlarms: () => scheduled.forEach(({ cancelTimer }) => cancelTimer()),

    async schedule(id, fireAt, title, body, options = {}) {
      if (notifier.permission !== 'granted') return 'denied';
      if (fireAt <= clock.now()) return 'expired';
      cancelNotification(id);
      const notification = { id, fireAt, title, body, options };
      const cancelTimer = clock.after(fireAt - clock.now(), () =>
        deliverNotification(notification),
      );
      scheduled.set(id, { notification, cancelTimer });
      return 'scheduled';
    },
    cancel: async (id) => cancelNotification(id),
    cancelAll: async () => [...scheduled.keys()].forEach(cancelNotification),
    pending: async () => [...scheduled.values()].map(({ notification }) => notification),
    getPresented: async () => [...presented.values()],
    dismiss: async (id) => void presented.delete(id),
    getPermission: async () => notifier.permission,
    canScheduleExactly: () => true,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = 'granted';
      return notifier.permission;
    },
    onDelivery(listener) {
      deliveryListeners.add(listener);
      return () => deliveryListeners.delete(listener);
    },
    // Responses are handled by a hook, which only the browser tests mount.
    onResponse: () => () => undefined,
  };
  return notifier;
}
