/** The icon of each kind of thing that the user keeps on the phone. */
export const CONTENT_ICONS = {
  plots: 'map',
  cycles: 'leaf',
  activities: 'hoe',
  sheep: 'sheep',
  sheepEvents: 'calendar',
  transactions: 'cash',
  learners: 'people',
  lessons: 'school',
  saves: 'game-controller',
};
