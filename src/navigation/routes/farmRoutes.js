export const farmRoutes = [
  {
    area: 'Farm',
    slices: ['farm'],
    titles: {
      Farm: 'home.farm',
      Plot: 'farm.plots.title',
      PlotForm: 'farm.plots.title',
      Cycle: 'farm.cycles.title',
      CycleForm: 'farm.cycles.title',
      ActivityForm: 'farm.activities.title',
      Sheep: 'farm.sheep.title',
      SheepForm: 'farm.sheep.title',
      SheepEventForm: 'farm.sheepEvents.title',
      TransactionForm: 'farm.transactions.title',
    },
  },
];
