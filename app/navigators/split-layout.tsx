import { useIsFocused, type NavigationState } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ItemDetail from '@/app/screens/item-detail';
import Backdrop from '@/components/backdrop';
import EmptyDetail from '@/components/split/empty-detail';
import RingBinding, { RING_BINDING_WIDTH } from '@/components/ui/screen/ring-binding';
import { SIZE } from '@/constants/tokens';
import type { ItemKind } from '@/domain/records/kinds';
import { ITEM_ROUTES } from '@/hooks/navigation/use-open-item';
import { SplitPaneContext } from '@/hooks/navigation/use-split-pane';

interface SplitLayoutProps {
  readonly kind: ItemKind;
  readonly state: NavigationState;
  readonly descriptors: Readonly<Record<string, { render(): ReactNode }>>;
}

/** Renders a tab's stack as two panes: its topmost list route, and its detail route. */
export default function SplitLayout({ kind, state, descriptors }: SplitLayoutProps) {
  const { left, right } = useSafeAreaInsets();
  const width = (useWindowDimensions().width - left - right - RING_BINDING_WIDTH) / 2;
  const isVisible = useIsFocused();
  const [defaultId, setDefaultId] = useState<string>();

  const detailName = ITEM_ROUTES[kind].detail;
  const topRoute = state.routes[state.index];
  const detailRoute = topRoute?.name === detailName ? topRoute : undefined;
  const listRoute = state.routes.findLast(({ name }) => name !== detailName);
  const selectedId = detailRoute ? (detailRoute.params as { id: string }).id : defaultId;
  const pane = { width, isVisible, selectedId, setDefaultId };

  function renderRoute({ key }: { key: string }) {
    return <Fragment key={key}>{descriptors[key]?.render()}</Fragment>;
  }

  function renderDetail() {
    if (detailRoute) return renderRoute(detailRoute);
    return defaultId ? <ItemDetail kind={kind} id={defaultId} /> : <EmptyDetail kind={kind} />;
  }

  return (
    <View style={[styles.layout, { paddingLeft: left, paddingRight: right }]}>
      <Backdrop />
      <View style={styles.pane}>
        <SplitPaneContext value={{ ...pane, side: 'list' }}>
          {listRoute && renderRoute(listRoute)}
        </SplitPaneContext>
      </View>
      <RingBinding />
      <View style={styles.pane}>
        <SplitPaneContext value={{ ...pane, side: 'detail' }}>{renderDetail()}</SplitPaneContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  pane: { flex: 1, maxWidth: SIZE.column },
});
