import { getSelectionKey } from '@/domain/widgets/feed';
import type { Core } from '@/services/core';

/** Returns the id of the item selected for an Android widget, or null for automatic selection. */
export function readSelection({ ports }: Core, widgetId: number): Promise<string | null> {
  return ports.keyValue.get(getSelectionKey(widgetId));
}

export function saveSelection(
  { ports }: Core,
  widgetId: number,
  itemId: string | null,
): Promise<void> {
  const key = getSelectionKey(widgetId);
  return itemId === null ? ports.keyValue.remove(key) : ports.keyValue.set(key, itemId);
}
