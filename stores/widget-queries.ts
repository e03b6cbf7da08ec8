import type { WidgetName, WidgetSnapshot } from '@/domain/widgets/feed';
import { buildFullSnapshot } from '@/services/widgets/feed';
import { readSelection } from '@/services/widgets/selection';

import type { Query } from './query';

interface Choices {
  readonly items: WidgetSnapshot;
  readonly selectedId: string | null;
}

export const CHOICES_QUERY: Query<Choices, [WidgetName, number]> = {
  kinds: ['day', 'moment', 'goal'],
  async read(services, name, widgetId) {
    await services.open();
    return {
      items: await buildFullSnapshot(services, name),
      selectedId: await readSelection(services, widgetId),
    };
  },
};
