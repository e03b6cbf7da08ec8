import { StyleSheet, View } from 'react-native';

import AccentScope from '@/components/ui/accent-scope';
import Icon, { iconNamed } from '@/components/ui/icon';
import IconButton from '@/components/ui/icon-button';
import DragHandle from '@/components/ui/list/drag-handle';
import DraggableList from '@/components/ui/list/draggable-list';
import Page from '@/components/ui/page/page';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import type { Goal } from '@/domain/records/kinds';
import { useAction } from '@/hooks/use-action';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { reorderGoal } from '@/services/goals/save';
import { goalListStore } from '@/stores/goal-queries';

interface RowProps {
  readonly goal: Goal;
  readonly previousId: string | undefined;
  readonly onMove: (id: string, targetId: string) => void;
}

/** Moving up can produce any order, so one button is the alternative to dragging. */
function OrderRow({ goal, previousId, onMove }: RowProps) {
  const { t } = useLanguage();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <AccentScope color={goal.color}>
      <View>
        <Page style={[styles.page, !isNarrowLayout && styles.singleLine]}>
          {!isNarrowLayout && <Icon name={iconNamed(goal.icon)} tone="accent" />}
          <Text variant="label" style={!isNarrowLayout && styles.title}>
            {goal.title}
          </Text>
          <IconButton
            icon="arrow-up"
            tone="muted"
            label={t('goals.moveUp', { title: goal.title })}
            disabled={!previousId}
            onPress={() => previousId && onMove(goal.id, previousId)}
          />
        </Page>
        <DragHandle />
      </View>
    </AccentScope>
  );
}

function OrderList({ goals }: { readonly goals: Goal[] }) {
  const runAction = useAction();
  const moveGoal = (id: string, targetId: string) =>
    runAction((services) => reorderGoal(services, id, targetId), 'tap');
  return (
    <DraggableList
      data={goals}
      onMove={moveGoal}
      renderItem={({ item, index }) => (
        <OrderRow goal={item} previousId={goals[index - 1]?.id} onMove={moveGoal} />
      )}
    />
  );
}

/** Every Goal in one list, whether or not it is due today. */
export default function GoalOrder() {
  const { t } = useLanguage();
  const goalList = useAppStore(goalListStore, (state) => state);
  return (
    <Screen>
      <TopBar title={t('goals.reorder')} />
      <Loaded from={goalList}>
        {(histories) => <OrderList goals={histories.map(({ goal }) => goal)} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: SPACE.sm, paddingRight: SIZE.touch },
  singleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
