import { useState } from 'react';

import { BLANK_GOAL } from '@/domain/records/blanks';
import { useServices } from '@/hooks/use-services';

import GoalEditor from './goal-editor';

export default function NewGoal() {
  const { ports, time } = useServices();
  const [goal] = useState(() => ({
    ...BLANK_GOAL,
    id: ports.device.randomId(),
    title: '',
    startDate: time.today(),
  }));
  return <GoalEditor isNew initialGoal={goal} />;
}
