import { expect } from '@playwright/test';

export const SHEET = 'media-sheet-rice-prepare';
export const VIDEO = 'media-video-rice-seed';

export const cardOf = (phone, id) => phone.page.getByTestId(`pack-${id}`).filter({ visible: true });

export const cardButton = (phone, id, key) =>
  cardOf(phone, id).getByRole('button', { name: `${phone.t(key)} :` });

export const openItem = (phone, id) =>
  cardButton(phone, id, `library.open.${id === VIDEO ? 'video' : 'pdf'}`).click();

export const drawnPage = (phone) => phone.page.frameLocator('iframe').locator('canvas');

export const expectVideoPast = (phone, seconds) =>
  expect
    .poll(() => phone.page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(seconds);

/** Overwrites the downloaded files of one type with zeros, as a failing memory card would. */
export const damageFiles = (phone, extension) =>
  phone.page.evaluate(async (ending) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('nuku-files'));
    const [name] = database.objectStoreNames;
    const files = database.transaction(name, 'readwrite').objectStore(name);
    for (const path of await resultOf(files.getAllKeys())) {
      if (!path.endsWith(ending)) continue;
      const { size, type } = await resultOf(files.get(path));
      await resultOf(files.put(new Blob([new Uint8Array(size)], { type }), path));
    }
  }, extension);
