import { useLayoutEffect, useRef, type CSSProperties } from 'react';

interface Props {
  readonly text: string;
  readonly style: CSSProperties;
  readonly maxLines?: number;
  /** How far a single line may shrink to fit its width, from 0 to 1. */
  readonly minScale?: number;
}

/** Text that shrinks and truncates as it does in a native widget. */
export default function FittedText({ text, style, maxLines = 1, minScale = 1 }: Props) {
  const elementRef = useRef<HTMLSpanElement>(null);

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element || minScale === 1) return;
    const fullSize = Number(style.fontSize);
    for (let size = fullSize; size >= fullSize * minScale; size--) {
      element.style.fontSize = `${size}px`;
      if (element.scrollWidth <= element.clientWidth) break;
    }
  });

  return (
    <span
      ref={elementRef}
      className={maxLines === 1 ? 'single-line' : 'multi-line'}
      style={{ ...style, WebkitLineClamp: maxLines }}
    >
      {text}
    </span>
  );
}
