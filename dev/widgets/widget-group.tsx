import { useState } from 'react';

import type { Scheme } from '@/constants/tokens';
import type { PublishedWidget } from '@/dev/stand-ins/widget-host';
import type { CheckInRequest } from '@/domain/widgets/feed';
import { renderPage } from '@/widgets/android/layout';

import AndroidPreview from './android-preview';
import IosPreview from './ios-preview';

const IOS_SIZES = [
  { family: 'systemSmall', width: 158, height: 158 },
  { family: 'systemMedium', width: 338, height: 158 },
  { family: 'systemLarge', width: 338, height: 354 },
] as const;

const LOCK_SCREEN_SIZES = [
  { family: 'accessoryCircular', width: 72, height: 72 },
  { family: 'accessoryRectangular', width: 160, height: 72 },
  { family: 'accessoryInline', width: 234, height: 26 },
] as const;

const ANDROID_SIZES = [
  { label: 'small', width: 158, height: 158 },
  { label: 'medium', width: 338, height: 200 },
  { label: 'large', width: 338, height: 354 },
];

interface Props extends PublishedWidget {
  readonly now: number;
  readonly scheme: Scheme;
  readonly onCheckIn: (request: CheckInRequest) => void;
  readonly onConfigure: () => void;
}

/** Every size of one widget on both platforms, showing the timeline's entry for `now`. */
export default function WidgetGroup({
  timeline,
  selectedId,
  onCheckIn,
  onConfigure,
  ...display
}: Props) {
  const { entries, fallback, choices } = timeline;
  const [choiceId, setChoiceId] = useState('');
  const choice = choices.find(({ id }) => id === choiceId);
  const { content } =
    [...entries, fallback].findLast(({ startsAt }) => startsAt <= display.now) ?? entries[0];
  const { title } = content.labels;
  const hasSmallSize = content.name !== 'OverviewWidget';
  const firstSizeIndex = hasSmallSize ? 0 : 1;
  const iosSizes = content.name === 'DaysWidget' ? [...IOS_SIZES, ...LOCK_SCREEN_SIZES] : IOS_SIZES;

  return (
    <section>
      <h2>
        {title} on iOS{' '}
        {hasSmallSize && (
          <select
            aria-label={`Edit ${title} widget`}
            onChange={({ target }) => setChoiceId(target.value)}
          >
            {choices.map(({ id, label }) => (
              <option key={id} value={id}>
                {label}
              </option>
            ))}
          </select>
        )}
      </h2>
      <div className="sizes">
        {iosSizes.slice(firstSizeIndex).map(({ family, ...size }) => (
          <figure
            key={family}
            aria-label={`${content.name} iOS ${family}`}
            className={`ios ${family}`}
            style={size}
          >
            <IosPreview
              {...display}
              content={content}
              family={family}
              choice={choice}
              onCheckIn={onCheckIn}
            />
          </figure>
        ))}
      </div>
      <h2>
        {title} on Android{' '}
        {hasSmallSize && <button onClick={onConfigure}>Configure {title}</button>}
      </h2>
      <div className="sizes">
        {ANDROID_SIZES.slice(firstSizeIndex).map(({ label, ...size }) => (
          <figure
            key={label}
            aria-label={`${content.name} Android ${label}`}
            className="android"
            style={size}
          >
            <AndroidPreview
              element={renderPage(
                {
                  content,
                  size,
                  scheme: display.scheme,
                  palette: content.palettes[display.scheme],
                },
                selectedId,
                size.width,
              )}
              onCheckIn={onCheckIn}
            />
          </figure>
        ))}
      </div>
    </section>
  );
}
