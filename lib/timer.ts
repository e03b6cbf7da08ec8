import type { Stop } from '@/services/ports/clock';

export function startTimer(delayMs: number, callback: () => void): Stop {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
