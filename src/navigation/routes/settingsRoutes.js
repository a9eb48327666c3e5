export const settingsRoutes = [
  {
    area: 'Settings',
    // Backup, Rescue and Erase read the slices themselves, as they must open when one is damaged.
    slices: [],
    titles: {
      Settings: 'home.settings',
      About: 'about.title',
      Backup: 'backup.title',
      Rescue: 'rescue.title',
      Erase: 'erase.title',
    },
  },
];
