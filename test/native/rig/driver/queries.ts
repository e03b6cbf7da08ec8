import { getWindowBounds, listAncestry, listAttachedChildren } from '../views/geometry';
import { getTextContent, isScrollView, isText, isTextInput } from '../views/shadow-node';

const ICON_GLYPHS = /\p{Private_Use}/gu;

const normalizeText = (text) => text.replace(ICON_GLYPHS, '').replace(/\s+/g, ' ').trim();

const isHiddenFromAccessibility = ({ props }) =>
  props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants';

export const getRole = ({ props }) => props.role ?? props.accessibilityRole;

/** Queries on what the screen shows. A `label` is a string, a regular expression or `{ testID }`. */
export function createQueries(device) {
  const getViews = () => device.runtime.views;

  function listVisibleNodes(node, isExcluded = (_node) => false) {
    if (isExcluded(node) || getViews().getProps(node).opacity === 0) return [];
    const children = isText(node) ? [] : listAttachedChildren(node);
    return [node, ...children.flatMap((child) => listVisibleNodes(child, isExcluded))];
  }

  const listTexts = (root) =>
    listVisibleNodes(root)
      .filter((node) => isText(node) || isTextInput(node))
      .map((node) => normalizeText(getTextContent(node)))
      .filter(Boolean);

  const getLabel = (node) =>
    normalizeText(node.props.accessibilityLabel ?? listTexts(node).join(' '));

  /** What a screen reader reaches. The content behind a dialog is left out. */
  const listElements = () =>
    listVisibleNodes(getViews().getRoot(), isHiddenFromAccessibility).filter(
      (node) => node.props.accessible || node.props.accessibilityLabel || isText(node),
    );

  const readLabels = () => [...new Set(listElements().map(getLabel).filter(Boolean))];

  function findAll(label, { role, filter } = {}) {
    if (label.testID) {
      const nodes = listVisibleNodes(getViews().getRoot());
      return nodes.filter(({ props }) => props.testID === label.testID);
    }
    const isMatch = (text) => (typeof label === 'string' ? text === label : label.test(text));
    return listElements().filter(
      (node) =>
        (!role || getRole(node) === role) && (!filter || filter(node)) && isMatch(getLabel(node)),
    );
  }

  /** Prefers a control to plain text. `index` chooses among several matches, in tree order. */
  function find(label, { index = 0, ...criteria } = {}) {
    const matches = findAll(label, criteria);
    const controls = matches.filter(({ props }) => props.focusable);
    const node = (controls.length > 0 ? controls : matches).at(index);
    if (node) return node;
    throw new Error(`No element matches ${label}. The screen has:\n${readLabels().join(' | ')}`);
  }

  /** Whether the whole height of an element is inside every scroll view around it. */
  function isInViewport(label, criteria?) {
    const node = find(label, criteria);
    const { y, height } = getWindowBounds(getViews(), node);
    return listAncestry(getViews(), node)
      .filter(isScrollView)
      .map((scrollView) => getWindowBounds(getViews(), scrollView))
      .every(
        (viewport) =>
          Math.round(y - viewport.y) >= 0 &&
          Math.round(y + height - viewport.y - viewport.height) <= 0,
      );
  }

  return {
    find,
    findAll,
    getLabel,
    isInViewport,
    listVisibleNodes: () => listVisibleNodes(getViews().getRoot()),
    /** The accessible name of every element. */
    readLabels,
    /** Every visible string, including those that a screen reader skips. */
    readTexts: () => listTexts(getViews().getRoot()),
    /** `checked`, `selected`, `disabled`, `busy` and `expanded`. */
    getState: (label, criteria?) => ({ ...find(label, criteria).props.accessibilityState }),
    getBounds: (label, criteria?) => getWindowBounds(getViews(), find(label, criteria)),
    getInputText: (label) => getTextContent(find(label, { filter: isTextInput })),
  };
}
