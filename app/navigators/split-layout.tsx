import { ThemeProvider, useIsFocused, useTheme } from '@react-navigation/native';
import { NativeStackView } from '@react-navigation/native-stack';
import { Fragment, useState, type ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ItemDetail from '@/app/screens/item-detail';
import Backdrop from '@/components/backdrop';
import EmptyDetail from '@/components/split/empty-detail';
import RingBinding, { RING_BINDING_WIDTH } from '@/components/ui/screen/ring-binding';
import { PALETTES, SIZE } from '@/constants/tokens';
import type { ItemKind } from '@/domain/records/kinds';
import { ITEM_ROUTES } from '@/hooks/navigation/use-open-item';
import {
  DefaultDetailContext,
  fitsTwoPanes,
  SplitPaneContext,
} from '@/hooks/navigation/use-split-pane';

interface Props extends Omit<ComponentProps<typeof NativeStackView>, 'describe'> {
  readonly kind: ItemKind;
}

/**
 * Renders a tab's stack so that a rotation remounts no screen. List routes are always in the native
 * stack, and so is the detail route on a phone. A window that fits two panes in either orientation
 * has a detail pane, which lies beside the list or covers it.
 */
export default function SplitLayout({ kind, state, descriptors, navigation }: Props) {
  const theme = useTheme();
  const { left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [defaultId, setDefaultId] = useState<string>();

  const detailName = ITEM_ROUTES[kind].detail;
  const topRoute = state.routes[state.index];
  const detailRoute = topRoute?.name === detailName ? topRoute : undefined;
  const listRoutes = state.routes.filter(({ name }) => name !== detailName);
  const listState = { ...state, routes: listRoutes, index: listRoutes.length - 1 };

  const isWide = fitsTwoPanes(width, height);
  const [hasBeenWide, setHasBeenWide] = useState(isWide);
  if (isWide && !hasBeenWide) setHasBeenWide(true);
  const isTabletSized = isWide || fitsTwoPanes(height, width);
  // A window that shrinks to a phone's size keeps the pane until its detail route closes.
  if (hasBeenWide && !isTabletSized && !detailRoute) setHasBeenWide(false);
  const hasDetailPane = isTabletSized || hasBeenWide;
  const isListCovered = hasDetailPane && !isWide && detailRoute !== undefined;

  const pane = {
    width: (width - left - right - RING_BINDING_WIDTH) / 2,
    isVisible: isFocused && isWide,
    selectedId: detailRoute ? (detailRoute.params as { id: string }).id : defaultId,
  };
  const clearTheme = { ...theme, colors: { ...theme.colors, background: PALETTES.light.clear } };
  const narrowDetailStyle = isListCovered
    ? [StyleSheet.absoluteFill, { backgroundColor: theme.colors.background }]
    : styles.hidden;

  function renderDetail() {
    if (detailRoute) {
      return <Fragment key={detailRoute.key}>{descriptors[detailRoute.key]?.render()}</Fragment>;
    }
    if (defaultId) return <ItemDetail kind={kind} id={defaultId} />;
    return isWide && <EmptyDetail kind={kind} />;
  }

  return (
    <View style={[styles.layout, isWide && { paddingLeft: left, paddingRight: right }]}>
      {isWide && <Backdrop />}
      {/* A flattened view would reparent its native children when its properties change. */}
      <View
        aria-hidden={isListCovered}
        collapsable={false}
        style={isWide ? styles.pane : styles.fill}
      >
        <ThemeProvider value={isWide ? clearTheme : theme}>
          <DefaultDetailContext value={hasBeenWide ? setDefaultId : null}>
            <SplitPaneContext value={isWide ? { ...pane, side: 'list' } : null}>
              <NativeStackView
                state={hasDetailPane ? listState : state}
                descriptors={descriptors}
                navigation={navigation}
                describe={({ key }) => descriptors[key]!}
              />
            </SplitPaneContext>
          </DefaultDetailContext>
        </ThemeProvider>
      </View>
      {isWide && <RingBinding />}
      {hasDetailPane && (
        <View collapsable={false} style={isWide ? styles.pane : narrowDetailStyle}>
          <SplitPaneContext value={isListCovered ? null : { ...pane, side: 'detail' }}>
            {renderDetail()}
          </SplitPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  fill: { flex: 1 },
  pane: { flex: 1, maxWidth: SIZE.column },
  hidden: { display: 'none' },
});
