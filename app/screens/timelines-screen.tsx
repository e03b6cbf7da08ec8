import TimelineHome from '@/components/timeline/timeline-home';

export default function TimelinesScreen() {
  return <TimelineHome />;
}
