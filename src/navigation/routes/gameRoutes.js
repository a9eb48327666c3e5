export const gameRoutes = [
  {
    area: 'Games',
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
