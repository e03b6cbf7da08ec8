import { Image } from 'expo-image';

const DEFAULT_SIZE = 104;

interface Props {
  readonly size?: number;
}

export default function AppLogo({ size = DEFAULT_SIZE }: Props) {
  return (
    <Image
      accessibilityLabel=""
      source={require('@/assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
