// Each function runs in the page, so it uses nothing outside its own body.

declare const axe;

export async function findAxeViolations(options) {
  // The screen behind a dialog has its own audit, and axe would read its colours through the scrim.
  const scope = document.querySelector('[role=dialog]') ?? document;
  const { violations } = await axe.run(scope, { ...options, resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} in ${html}`));
}

/** Describes each control that is narrower or shorter than `minimumSize` points. */
export function findSmallTargets(minimumSize) {
  const roles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility())
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const isSmall = Math.round(Math.min(width, height)) < minimumSize;
      return isSmall ? [`"${control.ariaLabel ?? control.textContent}" is ${width}×${height}`] : [];
    });
}

/** Describes each word that is split across lines, leaves its container or overlaps another. */
export function findTextFaults() {
  const TOLERANCE = 1;
  const scope = document.querySelector('[role=dialog], #widget-configuration') ?? document.body;

  function isOutside(inner, outer, [start, end]) {
    return inner[start] < outer[start] - TOLERANCE || inner[end] > outer[end] + TOLERANCE;
  }

  function isOverflowing({ element, box }, overflowProperty, edges) {
    for (let parent = element; parent !== scope; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (/auto|scroll/.test(style[overflowProperty])) return false;
      const isPainted = style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const hasEdge = isPainted || style[overflowProperty] !== 'visible';
      if (hasEdge && isOutside(box, parent.getBoundingClientRect(), edges)) return true;
    }
    return false;
  }

  function findScrollParent(element) {
    const { overflowX, overflowY } = getComputedStyle(element);
    const isBoundary = element === scope || /auto|scroll/.test(overflowX + overflowY);
    return isBoundary ? element : findScrollParent(element.parentElement);
  }

  function isOverlapping(word, other) {
    const [first, second] = [word.box, other.box];
    return (
      word.element !== other.element &&
      word.text !== other.text && // A sticky header lies on the row that it copies.
      word.scrollParent === other.scrollParent &&
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
    );
  }

  function listWords(node) {
    const element = node.parentElement;
    const isExcerpt = element.closest('[style*=line-clamp]');
    const hiddenAncestor = element.parentElement.closest('[aria-hidden=true]');
    const isDecoration = hiddenAncestor && getComputedStyle(element).pointerEvents === 'none';
    if (isExcerpt || isDecoration || !element.checkVisibility({ opacityProperty: true })) return [];
    const scrollParent = findScrollParent(element);
    // A line may break after a hyphen or a slash, and between Chinese characters.
    return [...node.data.matchAll(/\p{sc=Han}|[^\s\u200b\-–/\p{sc=Han}]+/gu)].map(
      ({ 0: text, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        const { x, y, width, height } = range.getBoundingClientRect();
        // The font's box is taller than its glyphs.
        const box = new DOMRect(x, y + height * 0.2, width, height * 0.6);
        return { text, element, scrollParent, box, lineCount: range.getClientRects().length };
      },
    );
  }

  const words = [];
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) words.push(...listWords(walker.currentNode));

  return words.flatMap((word) => {
    if (word.lineCount > 1) return [`"${word.text}" breaks mid-word`];
    if (isOverflowing(word, 'overflowX', ['left', 'right'])) return [`"${word.text}" is too wide`];
    if (isOverflowing(word, 'overflowY', ['top', 'bottom'])) return [`"${word.text}" is too tall`];
    const other = words.find((candidate) => isOverlapping(word, candidate));
    return other ? [`"${word.text}" overlaps "${other.text}"`] : [];
  });
}
