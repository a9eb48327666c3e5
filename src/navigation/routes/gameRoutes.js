export const gameRoutes = [
  {
    load: () => import('../../screens/Games/index.js'),
    slices: ['games'],
    titles: {
      Games: 'home.games',
      GameSlots: 'games.slots.title',
      Simulation: 'games.simulation.title',
      Cooperative: 'games.cooperative.title',
      Accounting: 'games.accounting.title',
    },
  },
];
