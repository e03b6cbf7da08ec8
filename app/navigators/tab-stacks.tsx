import DayScreen from '@/app/screens/day-screen';
import DaysScreen from '@/app/screens/days-screen';
import EntryScreen from '@/app/screens/entry-screen';
import GoalScreen from '@/app/screens/goal-screen';
import GoalsScreen from '@/app/screens/goals-screen';
import MomentScreen from '@/app/screens/moment-screen';
import MomentsScreen from '@/app/screens/moments-screen';
import TimelineScreen from '@/app/screens/timeline-screen';
import TimelinesScreen from '@/app/screens/timelines-screen';

import { Stack, useStackOptions } from './stack';

export function DaysStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Days" getComponent={() => DaysScreen} />
      <Stack.Screen name="Day" getComponent={() => DayScreen} />
    </Stack.Navigator>
  );
}

export function MomentsStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Moments" getComponent={() => MomentsScreen} />
      <Stack.Screen name="Moment" getComponent={() => MomentScreen} />
    </Stack.Navigator>
  );
}

export function TimelineStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Timelines" getComponent={() => TimelinesScreen} />
      <Stack.Screen name="Timeline" getComponent={() => TimelineScreen} />
      <Stack.Screen name="Entry" getComponent={() => EntryScreen} />
    </Stack.Navigator>
  );
}

export function GoalsStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Goals" getComponent={() => GoalsScreen} />
      <Stack.Screen name="Goal" getComponent={() => GoalScreen} />
    </Stack.Navigator>
  );
}
