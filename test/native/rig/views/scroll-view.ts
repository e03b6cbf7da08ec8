import { isScrollView } from './shadow-node';

const clamp = (value, max) => Math.max(0, Math.min(value, max));

/** Moves a scroll view to `offset`, within its content, and emits `onScroll`. */
export function scrollTo(views, scrollView, offset) {
  const state = views.getViewState(scrollView);
  const viewport = views.getFrame(scrollView);
  const content = views.getFrame(views.getNode(scrollView.tag).children.at(-1));
  // react-native-keyboard-controller extends the content by `contentInset` on iOS, and through
  // a decorator view on Android.
  const bottomInset =
    views.getProps(views.getParent(scrollView)).contentInsetBottom ??
    views.getProps(scrollView).contentInset?.bottom ??
    0;
  const { x, y } = { ...state.scrollOffset, ...offset };
  const contentOffset = {
    x: clamp(x, content.width - viewport.width),
    y: clamp(y, content.height + bottomInset - viewport.height),
  };
  if (contentOffset.x === state.scrollOffset.x && contentOffset.y === state.scrollOffset.y) return;
  state.scrollOffset = contentOffset;
  views.dispatchEvent(scrollView, 'topScroll', {
    contentOffset,
    contentInset: { top: 0, left: 0, bottom: bottomInset, right: 0 },
    contentSize: { width: content.width, height: content.height },
    layoutMeasurement: { width: viewport.width, height: viewport.height },
    velocity: { x: 0, y: 0 },
    zoomScale: 1,
  });
}

/**
 * `maintainVisibleContentPosition` in `RCTScrollViewComponentView.mm`, for vertical lists: how far
 * the first visible child has moved since the previous layout.
 */
function updateScrollAnchor(views, scrollView) {
  const options = scrollView.props.maintainVisibleContentPosition;
  if (!options) return 0;
  const state = views.getViewState(scrollView);
  const previousFrames = state.childFrames ?? [];
  state.childFrames = scrollView.children
    .at(-1)
    .children.slice(options.minIndexForVisible)
    .map((child) => ({ tag: child.tag, ...views.getFrame(child) }));
  const previous = previousFrames.find(({ y, height }) => y + height > state.scrollOffset.y);
  const current = state.childFrames.find(({ tag }) => tag === previous?.tag);
  return current ? current.y - previous.y : 0;
}

/** Handles the commands of scroll views, and corrects their offsets after each layout. */
export function installScrollViews(views) {
  views.on('command', ({ node, name, args: [x, y] }) => {
    if (name === 'scrollTo') scrollTo(views, node, { x, y });
    if (name === 'scrollToEnd') scrollTo(views, node, { x: Infinity, y: Infinity });
  });
  views.on('layout', () => {
    for (const node of views.listNodes().filter(isScrollView)) {
      const shift = updateScrollAnchor(views, node);
      scrollTo(views, node, { y: views.getViewState(node).scrollOffset.y + shift });
    }
  });
}
