export const CONNECTION_TYPES = ['Wi-Fi', 'mobile data'] as const;
type ConnectionType = (typeof CONNECTION_TYPES)[number];

/** A network whose connection type the developer panel or a test sets. */
export function createDevNetwork() {
  const listeners = new Set<(isMetered: boolean) => void>();
  let connectionType: ConnectionType = 'Wi-Fi';
  const isMetered = () => connectionType === 'mobile data';

  return {
    isMetered: async () => isMetered(),
    onChange(listener: (isMetered: boolean) => void) {
      listeners.add(listener);
      listener(isMetered());
      return () => void listeners.delete(listener);
    },
    connectionType: {
      get: () => connectionType,
      set(value: ConnectionType) {
        connectionType = value;
        for (const listener of [...listeners]) listener(isMetered());
      },
    },
  };
}
