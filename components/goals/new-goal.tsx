import { useState } from 'react';

import { BLANK_GOAL } from '@/domain/records/blanks';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';

import GoalEditor from './goal-editor';

export default function NewGoal() {
  const { t } = useLanguage();
  const { ports, time } = useServices();
  const [opened] = useState(() => ({
    ...BLANK_GOAL,
    id: ports.device.randomId(),
    title: '',
    startDate: time.today(),
  }));
  return <GoalEditor heading={t('goals.new')} opened={opened} />;
}
