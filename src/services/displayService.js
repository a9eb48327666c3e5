import { PixelRatio } from 'react-native';

export const displayService = { fontScale: () => PixelRatio.getFontScale() };
