/**
 * On a phone `onLayout` fires when a view moves or resizes. React Native for Web builds it on
 * ResizeObserver, which misses moves, so a draggable list would keep stale row offsets after an
 * insertion or a removal. This reports the following siblings whose offset has changed.
 */
export function installMoveLayoutEvents(): void {
  const observersByElement = new WeakMap<Node, ResizeObserver>();
  const offsetsByElement = new WeakMap<Node, string>();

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

  function reportIfMoved(element: HTMLElement) {
    const offset = `${element.offsetLeft},${element.offsetTop}`;
    if (offsetsByElement.get(element) === offset) return;
    offsetsByElement.set(element, offset);
    // A new observation always delivers one entry.
    const observer = observersByElement.get(element);
    observer?.unobserve(element);
    observer?.observe(element);
  }

  new MutationObserver((mutations) => {
    const followingElements = new Set<HTMLElement>();
    for (const mutation of mutations) {
      for (let node = mutation.nextSibling; node instanceof HTMLElement; node = node.nextSibling) {
        if (observersByElement.has(node)) followingElements.add(node);
      }
    }
    if (followingElements.size > 0)
      requestAnimationFrame(() => followingElements.forEach(reportIfMoved));
  }).observe(document.body, { childList: true, subtree: true });
}
