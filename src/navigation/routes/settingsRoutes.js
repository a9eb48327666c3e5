const load = () => import('../../screens/Settings/index.js');

export const settingsRoutes = [
  { load, slices: [], titles: { Settings: 'home.settings', About: 'about.title' } },
  {
    load,
    slices: ['farm', 'games'],
    titles: { Backup: 'backup.title', Rescue: 'rescue.title', Erase: 'erase.title' },
  },
];
