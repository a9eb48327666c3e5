import HomeScreen from '../../screens/Home/HomeScreen.jsx';

export const homeRoutes = [
  { screens: { HomeScreen }, slices: [], titles: { Home: null } },
  {
    load: () => import('../../screens/Welcome/index.js'),
    slices: [],
    titles: { LanguageChoice: null, PackChoice: null, PackList: 'packs.title' },
  },
];
