const area = 'Settings';

export const settingsRoutes = [
  { area, slices: [], titles: { Settings: 'home.settings', About: 'about.title' } },
  {
    area,
    slices: ['farm', 'games'],
    titles: { Backup: 'backup.title', Rescue: 'rescue.title', Erase: 'erase.title' },
  },
];
