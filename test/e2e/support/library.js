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

// In the page itself, since an init script can reach a sandboxed frame after its own scripts.
export const ageWebView = (phone) =>
  phone.context.route(/viewer.*\.html/, async (route) => {
    const page = await (await route.fetch()).text();
    await route.fulfill({ body: `<script>delete window.DecompressionStream;</script>${page}` });
  });
