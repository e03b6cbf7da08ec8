import DayScreen from '@/app/screens/day-screen';
import DaysScreen from '@/app/screens/days-screen';
import EntryScreen from '@/app/screens/entry-screen';
import GoalScreen from '@/app/screens/goal-screen';
import GoalsScreen from '@/app/screens/goals-screen';
import MomentScreen from '@/app/screens/moment-screen';
import MomentsScreen from '@/app/screens/moments-screen';
import TimelineScreen from '@/app/screens/timeline-screen';
import TimelinesScreen from '@/app/screens/timelines-screen';

import ItemStack from './item-stack';
import { PAGED_SCREEN_OPTIONS, Stack } from './stack';

export function DaysStack() {
  return (
    <ItemStack kind="day">
      <Stack.Screen name="Days" getComponent={() => DaysScreen} />
      <Stack.Screen name="Day" getComponent={() => DayScreen} />
    </ItemStack>
  );
}

export function MomentsStack() {
  return (
    <ItemStack kind="moment">
      <Stack.Screen name="Moments" getComponent={() => MomentsScreen} />
      <Stack.Screen name="Moment" getComponent={() => MomentScreen} />
    </ItemStack>
  );
}

export function TimelineStack() {
  return (
    <ItemStack kind="entry">
      <Stack.Screen name="Timelines" getComponent={() => TimelinesScreen} />
      <Stack.Screen name="Timeline" getComponent={() => TimelineScreen} />
      <Stack.Screen name="Entry" getComponent={() => EntryScreen} options={PAGED_SCREEN_OPTIONS} />
    </ItemStack>
  );
}

export function GoalsStack() {
  return (
    <ItemStack kind="goal">
      <Stack.Screen name="Goals" getComponent={() => GoalsScreen} />
      <Stack.Screen name="Goal" getComponent={() => GoalScreen} />
    </ItemStack>
  );
}
