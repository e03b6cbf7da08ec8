'use no memo';

import { FlexWidget, ImageWidget, type ImageWidgetSource } from 'react-native-android-widget';

import type { WidgetSize } from './layout-props';

interface Props {
  readonly uri: string;
  readonly aspectRatio: number;
  readonly size: WidgetSize;
  readonly radius: number;
}

export default function CoverImage({ uri, aspectRatio, size: { width, height }, radius }: Props) {
  // The library stretches the bitmap to the image size before it crops.
  const imageWidth = Math.max(width, height * aspectRatio);
  return (
    <FlexWidget style={{ width, height, borderRadius: radius, overflow: 'hidden' }}>
      <ImageWidget
        // The native side also reads file URIs, which the type omits.
        image={uri as ImageWidgetSource}
        imageWidth={imageWidth}
        imageHeight={imageWidth / aspectRatio}
        resizeMode="cover"
        style={{ width, height }}
      />
    </FlexWidget>
  );
}
