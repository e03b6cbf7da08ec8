import type { MouseEvent } from 'react';

import { LINK_PREFIX } from '@/domain/links';

/** Only the innermost clickable area receives a tap, as on a home screen. */
export function getClickProps(role: 'link' | 'button', handleClick: () => void) {
  return {
    role,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      handleClick();
    },
  };
}

/** Loads the page at the path of `url`, which is the preview's cold start. */
export function getColdStartProps(url: string) {
  return getClickProps('link', () => location.assign(url.replace(LINK_PREFIX, '/')));
}
