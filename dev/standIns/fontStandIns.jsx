import { useFonts } from 'expo-font';
import { fonts } from '../../src/constants/typography.js';

// A release has these fonts built in (see app.json). A browser and Expo Go have to be given them.
const FILES = {
  [fonts.regular]: require('../../assets/fonts/NotoSans-Regular.ttf'),
  [fonts.bold]: require('../../assets/fonts/NotoSans-Bold.ttf'),
};

export function addFontsToBrowser() {
  for (const [family, url] of Object.entries(FILES)) {
    const face = new FontFace(family, `url("${url}")`, { display: 'block' });
    document.fonts.add(face);
    face.load();
  }
}

export function ExpoGoFonts({ children }) {
  const [isLoaded] = useFonts(FILES);
  return isLoaded && children;
}
