import { isScrollView, isText, isTextInput } from './shadow-node';

/** `node`, then each of its ancestors up to the root. */
export function listAncestry(views, node) {
  const ancestry = [];
  for (let view = node; view; view = views.getParent(view)) ancestry.push(view);
  return ancestry;
}

function getTranslation(views, node, name) {
  const { transform } = views.getProps(node);
  if (!Array.isArray(transform)) return 0;
  return transform.reduce((sum, operation) => sum + (Number(operation[name]) || 0), 0);
}

/** The bounds of `node` in the window, after scrolling and translation. */
export function getWindowBounds(views, node) {
  const bounds = { ...views.getFrame(node), x: 0, y: 0 };
  for (const view of listAncestry(views, node)) {
    const frame = views.getFrame(view);
    const isScrolled = view !== node && isScrollView(view);
    const scrollOffset = isScrolled ? views.getViewState(view).scrollOffset : { x: 0, y: 0 };
    bounds.x += frame.x + getTranslation(views, view, 'translateX') - scrollOffset.x;
    bounds.y += frame.y + getTranslation(views, view, 'translateY') - scrollOffset.y;
  }
  return bounds;
}

/** The bounds of `node` within `ancestor`, before scrolling and translation. */
export function getLayoutBounds(views, node, ancestor) {
  const bounds = { ...views.getFrame(node), x: 0, y: 0 };
  for (const view of listAncestry(views, node)) {
    if (view.tag === ancestor.tag) break;
    bounds.x += views.getFrame(view).x;
    bounds.y += views.getFrame(view).y;
  }
  return bounds;
}

export const getCenter = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** The children of `node` that are attached: react-native-screens detaches inactive screens. */
export function listAttachedChildren(node) {
  const children = node.name === 'RNSScreenStack' ? node.children.slice(-1) : node.children;
  return children.filter(({ props }) => props.display !== 'none' && props.activityState !== 0);
}

/** The view that receives a touch at `point`, as `RCTViewComponentView.hitTest` finds it. */
export function hitTest(views, point, node = views.getRoot()) {
  const { pointerEvents, overflow } = views.getProps(node);
  if (pointerEvents === 'none') return undefined;
  const { x, y, width, height } = getWindowBounds(views, node);
  const isInside = point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
  if (!isInside && (overflow === 'hidden' || isScrollView(node))) return undefined;

  if (pointerEvents !== 'box-only' && !isText(node) && !isTextInput(node)) {
    const getZIndex = (child) => views.getProps(child).zIndex ?? 0;
    const frontToBack = listAttachedChildren(node)
      .sort((a, b) => getZIndex(a) - getZIndex(b))
      .reverse();
    for (const child of frontToBack) {
      const target = hitTest(views, point, child);
      if (target) return target;
    }
  }
  return isInside && pointerEvents !== 'box-none' ? node : undefined;
}
