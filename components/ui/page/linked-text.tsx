import { splitWebAddresses } from '@/domain/web-addresses';

import WebLink from './web-link';

/** Goes inside a `Text`, and makes each web address in `text` a link. */
export default function LinkedText({ text }: { readonly text: string }) {
  return splitWebAddresses(text).map((part, index) =>
    part.url ? (
      <WebLink key={index} url={part.url}>
        {part.text}
      </WebLink>
    ) : (
      part.text
    ),
  );
}
