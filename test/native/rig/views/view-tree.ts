import mitt from 'mitt';

import { createLayout } from './layout';
import { ShadowNode } from './shadow-node';

export const FIRST_ROOT_TAG = 1;

/**
 * The committed shadow tree, and the state that mounted views keep outside it. Doubles subscribe
 * to `mount`, `update`, `unmount`, `layout`, `event` and `command`.
 */
export function createViewTree(display, meter) {
  const emitter = mitt();
  const layout = createLayout();
  const viewStates = new Map();
  let root = new ShadowNode(FIRST_ROOT_TAG, 'RootView', null, {}, []);
  let nodesByTag = new Map();
  let parentsByTag = new Map();
  let mountedNodes = new Map();
  let isLayoutStale = true;

  function indexSubtree(node) {
    nodesByTag.set(node.tag, node);
    for (const child of node.children) {
      parentsByTag.set(child.tag, node);
      indexSubtree(child);
    }
  }

  function updateLayout() {
    if (!isLayoutStale) return;
    isLayoutStale = false;
    nodesByTag = new Map();
    parentsByTag = new Map();
    indexSubtree(root);
    layout.calculate(root, display.window, (tag) => nodesByTag.has(tag));
  }

  function commit(rootTag, children) {
    root = new ShadowNode(rootTag, 'RootView', null, {}, children);
    isLayoutStale = true;
  }

  function mount() {
    updateLayout();
    if (mountedNodes === nodesByTag) return;
    const previousNodes = mountedNodes;
    mountedNodes = nodesByTag;
    for (const [tag, node] of previousNodes) {
      if (mountedNodes.has(tag)) continue;
      viewStates.delete(tag);
      emitter.emit('unmount', node);
    }
    for (const [tag, node] of mountedNodes) {
      const previous = previousNodes.get(tag);
      if (!previous) emitter.emit('mount', node);
      else if (previous.props !== node.props) emitter.emit('update', { node, previous });
    }
    emitter.emit('layout');
  }

  function getViewState({ tag }) {
    if (!viewStates.has(tag)) {
      viewStates.set(tag, { scrollOffset: { x: 0, y: 0 }, animatedProps: {} });
    }
    return viewStates.get(tag);
  }

  const readAfterLayout =
    (read) =>
    (...args) => {
      if (isLayoutStale) meter.exclude(updateLayout);
      return read(...args);
    };

  return {
    ...emitter,
    commit,
    mount,
    getViewState,
    dispose: layout.dispose,
    getRoot: () => root,
    invalidateLayout: () => commit(root.tag, root.children),
    listNodes: readAfterLayout(() => [...nodesByTag.values()]),
    /** The latest revision of a view, or undefined once it is unmounted. */
    getNode: readAfterLayout((tag) => nodesByTag.get(tag)),
    getParent: readAfterLayout((node) => parentsByTag.get(node.tag)),
    getFrame: readAfterLayout(layout.getFrame),
    /** React's props, overridden by those that the UI runtime has set. */
    getProps(node) {
      const animatedProps = viewStates.get(node.tag)?.animatedProps;
      return animatedProps ? { ...node.props, ...animatedProps } : node.props;
    },
  };
}
