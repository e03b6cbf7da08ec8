import { useAppStore } from '@/hooks/use-services';
import { timelinesStore } from '@/stores/timelines-store';

export function useTimelines() {
  return useAppStore(timelinesStore, (timelines) => timelines);
}
