/**
 * On a phone `onLayout` fires when a view moves or resizes. React Native for Web builds it on
 * ResizeObserver, which misses moves, so a draggable list would keep stale row offsets after an
 * insertion or a removal. This reports the siblings that follow such a change.
 */
export function installMoveLayoutEvents(): void {
  const observersByElement = new WeakMap<Node, ResizeObserver>();

  window.ResizeObserver = class extends ResizeObserver {
    override observe(element: Element, options?: ResizeObserverOptions) {
      observersByElement.set(element, this);
      super.observe(element, options);
    }

    override unobserve(element: Element) {
      observersByElement.delete(element);
      super.unobserve(element);
    }
  };

  new MutationObserver((mutations) => {
    const movedElements = new Set<Element>();
    for (const mutation of mutations) {
      for (let node = mutation.nextSibling; node instanceof Element; node = node.nextSibling) {
        movedElements.add(node);
      }
    }
    for (const element of movedElements) {
      // A new observation always delivers one entry.
      const observer = observersByElement.get(element);
      observer?.unobserve(element);
      observer?.observe(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
