import type { PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { LanguageContext } from '@/hooks/use-language';
import { HandoverContext, type Handover } from '@/hooks/use-services';
import { TodayContext } from '@/hooks/use-today';
import { languageStore } from '@/stores/language-store';
import { todayStore } from '@/stores/today-store';

interface Props extends PropsWithChildren {
  readonly dependencies: Handover;
}

/** Most components read the language or the date, so one subscription serves them all. */
export default function AppProvider({ dependencies, children }: Props) {
  const language = useStore(languageStore(dependencies.services));
  const today = useStore(todayStore(dependencies.services), (state) => state.today);
  return (
    <HandoverContext value={dependencies}>
      <LanguageContext value={language}>
        <TodayContext value={today}>{children}</TodayContext>
      </LanguageContext>
    </HandoverContext>
  );
}
