// Hermes has no plural rules. Home counts nothing in words, so they load with the areas.
import 'intl-pluralrules';

// Every area but Home. This file is loaded after launch, and an area's code runs on its first use.
export const AREAS = {
  Welcome: () => require('../screens/Welcome/index.js'),
  Learn: () => require('../screens/Learn/index.js'),
  Learners: () => require('../screens/Learn/learners/index.js'),
  Games: () => require('../screens/Games/index.js'),
  Farm: () => require('../screens/Farm/index.js'),
  Forum: () => require('../screens/Forum/index.js'),
  Library: () => require('../screens/Library/index.js'),
  Settings: () => require('../screens/Settings/index.js'),
};
