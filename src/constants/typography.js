export const fonts = { regular: 'NotoSans-Regular', bold: 'NotoSans-Bold' };

// The line heights leave room for tone marks above capitals.
const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typeScale = {
  display: face(fonts.bold, 28, 40),
  title: face(fonts.bold, 20, 29),
  heading: face(fonts.bold, 18, 26),
  lesson: face(fonts.regular, 18, 27),
  body: face(fonts.regular, 16, 24),
  label: face(fonts.bold, 16, 24),
  caption: face(fonts.regular, 14, 21),
  tag: face(fonts.bold, 13, 20),
};
