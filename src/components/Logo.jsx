import { Image } from 'react-native';

export default function Logo({ size }) {
  return (
    <Image
      source={require('../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}
