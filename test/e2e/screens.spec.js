import { expect, test } from './support/fixtures.js';
import {
  findAccessFaults,
  findDisplayFaults,
  scaleText,
  scrollThrough,
} from './support/inspectScreen.js';
import { tourFarm } from './support/tours/farmTour.js';
import { tourForum } from './support/tours/forumTour.js';
import { tourDamagedGames, tourGames } from './support/tours/gamesTour.js';
import { tourFinishedCourse, tourLearn } from './support/tours/learnTour.js';
import { tourLibrary } from './support/tours/libraryTour.js';
import {
  tourDamage,
  tourLaunchTrouble,
  tourRescue,
  tourSettings,
} from './support/tours/settingsTour.js';
import { tourWelcome } from './support/tours/welcomeTour.js';

// Every screen and state. Their screenshots are left in .cache/e2e/shots/ to be looked at.
// NUKU_FULL_TOUR=1 adds Ewé and Kabyè at 360 dp, and pictures of what lies below the fold.
const IS_FULL_TOUR = process.env.NUKU_FULL_TOUR === '1';

const TOURS = {
  Learn: [tourLearn, tourFinishedCourse],
  Games: [tourGames, tourDamagedGames],
  Forum: [tourForum],
  Library: [tourLibrary],
  'My Farm and Settings': [tourFarm, tourSettings, tourRescue, tourDamage, tourLaunchTrouble],
};
const LANGUAGES = ['fr', 'ee', 'kbp'];
const DISPLAYS = [
  ...(IS_FULL_TOUR ? LANGUAGES : ['fr']).map((language) => ({
    language,
    width: 360,
    fontScale: 1,
  })),
  ...LANGUAGES.map((language) => ({ language, width: 320, fontScale: 2 })),
];

for (const [area, tours] of Object.entries(TOURS)) {
  for (const { language, width, fontScale } of DISPLAYS) {
    test(`${area} holds in ${language} at ${width} dp with ${100 * fontScale}% text`, async ({
      newPhone,
    }) => {
      test.slow();
      const phone = await newPhone({ viewport: { width, height: 640 } });
      const hosts = new Set();
      phone.context.on(
        'request',
        (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).hostname),
      );
      await phone.context.addInitScript(scaleText, fontScale);
      await phone.skipDoubleTapWaits();
      phone.settings = { fontScale };

      async function visit(name) {
        // Some controls take their size a frame after they appear.
        await expect
          .configure({ soft: true })
          .poll(() => findDisplayFaults(phone.page), { message: name, timeout: 3000 })
          .toEqual([]);
        if (fontScale === 1) expect.soft(await findAccessFaults(phone.page), name).toEqual([]);
        const shot = `${language}-${width}/${name}`;
        await phone.shoot(shot);
        if (IS_FULL_TOUR)
          await scrollThrough(phone.page, (part) => phone.shoot(`${shot}.part${part}`));
      }

      await (area === 'Learn' ? tourWelcome(phone, visit, language) : phone.start({ language }));
      for (const tour of tours) await tour(phone, visit);
      expect([...hosts]).toEqual(['127.0.0.1']);
    });
  }
}
