import { useState } from 'react';

import { getGoalDefaults } from '@/domain/records/defaults';
import { useServices } from '@/hooks/use-services';

import GoalEditor from './goal-editor';

export default function NewGoal() {
  const { ports, time } = useServices();
  const [goal] = useState(() => ({
    ...getGoalDefaults(time.today()),
    id: ports.device.randomId(),
    title: '',
  }));
  return <GoalEditor isNew initialGoal={goal} />;
}
