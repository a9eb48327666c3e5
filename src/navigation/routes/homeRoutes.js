export const homeRoutes = [
  { area: 'Home', slices: [], titles: { Home: null } },
  {
    area: 'Welcome',
    slices: [],
    titles: { LanguageChoice: null, PackChoice: null, PackList: 'packs.title' },
  },
];
