import { createContext, use, type ReactNode } from 'react';

export const SlotContext = createContext<ReactNode>(null);

/**
 * Renders the value of the nearest `SlotContext`. Content that changes thus passes through a
 * component that is slow to render, without rendering it.
 */
export default function Slot() {
  return use(SlotContext);
}
