export const libraryRoutes = [
  {
    load: () => import('../../screens/Library/index.js'),
    slices: [],
    titles: { Library: 'home.library', Document: 'library.type.pdf', Video: 'library.type.video' },
  },
];
