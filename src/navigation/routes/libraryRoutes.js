export const libraryRoutes = [
  {
    area: 'Library',
    slices: [],
    titles: { Library: 'home.library', Document: 'library.type.pdf', Video: 'library.type.video' },
  },
];
