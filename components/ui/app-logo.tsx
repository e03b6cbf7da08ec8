import { Image } from 'expo-image';

interface Props {
  readonly size: number;
}

export default function AppLogo({ size }: Props) {
  return (
    <Image
      accessibilityLabel=""
      source={require('@/assets/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
