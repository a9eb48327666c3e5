import { damageFiles } from './support/damageFiles.js';
import { expect, test } from './support/fixtures.js';
import {
  ageWebView,
  cardButton,
  cardOf,
  drawnPage,
  expectVideoPast,
  openItem,
  SHEET,
  VIDEO,
} from './support/library.js';

async function openLibrary(phone, ids = [], language = 'fr') {
  await phone.start({ language });
  await phone.tap(phone.t('home.library'));
  for (const id of ids) await phone.download(id);
}

async function openSheet(phone) {
  await openLibrary(phone, [SHEET]);
  await openItem(phone, SHEET);
  await expect(phone.text('Page 1 sur 4')).toBeVisible();
}

/** The drawn page's pixel count, its zoom, and the share of it that is not white. */
const measurePage = (phone) =>
  drawnPage(phone).evaluate(() => {
    const canvas = document.querySelector('canvas');
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    const pixels = new Uint32Array(data.buffer);
    return {
      pixels: pixels.length,
      zoom: canvas.clientWidth / window.innerWidth,
      inked: pixels.filter((pixel) => pixel !== 0xffffffff).length / pixels.length,
    };
  });

const expectZoom = (phone, zoom) =>
  expect.poll(async () => (await measurePage(phone)).zoom).toBeCloseTo(zoom, 1);

/** The megabytes that Settings shows, from Home and back. */
async function readStorageUsed(phone) {
  await phone.tap('Réglages');
  const figure = phone.page.getByTestId('storage-packs');
  await expect(figure).toContainText('Mo');
  const [megabytes] = /[\d,]+(?=\sMo)/.exec(await figure.innerText());
  await phone.back();
  return Number(megabytes.replace(',', '.'));
}

test('a PDF and a video open offline, and deleting them frees their space', async ({
  phone,
  appUrl,
}) => {
  await openLibrary(phone, [VIDEO, SHEET]);
  await expect(cardOf(phone, SHEET)).toContainText(/Document de 4 pages.*0,\d\sMo/);
  await phone.back();
  const usedBefore = await readStorageUsed(phone);

  await phone.setOffline(true);
  await phone.open();
  const requests = [];
  phone.page.on('request', (request) => requests.push(request.url()));
  await phone.tap('Bibliothèque');
  await expect(phone.page.getByRole('radio', { name: 'Téléchargés' })).toBeChecked();
  await openItem(phone, VIDEO);
  await expectVideoPast(phone, 1);
  expect(await phone.page.locator('video').evaluate((video) => video.videoWidth)).toBe(480);
  await phone.back();
  expect(requests.filter((url) => url.includes('viewer'))).toEqual([]);

  await openItem(phone, SHEET);
  await expect(drawnPage(phone)).toContainText('Préparer la campagne');
  const { inked } = await measurePage(phone);
  expect(inked).toBeGreaterThan(0.2);
  expect(inked).toBeLessThan(0.8);
  expect(requests.filter((url) => !url.includes(appUrl))).toEqual([]);
  await phone.back();

  for (const id of [SHEET, VIDEO]) {
    await cardButton(phone, id, 'common.delete').click();
    await phone.tap('Supprimer');
  }
  await expect(phone.text('Rien sur le téléphone')).toBeVisible();
  await phone.back();
  await expect.poll(() => readStorageUsed(phone)).toBeLessThan(usedBefore - 0.7);
});

test('buttons turn and zoom the page, within its limits', async ({ phone }) => {
  await openSheet(phone);
  await expect(phone.button('Page précédente')).toBeDisabled();
  await expect(phone.button('Réduire')).toBeDisabled();
  await phone.button('Page suivante').click({ clickCount: 6 });
  await expect(phone.text('Page 4 sur 4')).toBeVisible();
  await expect(phone.button('Page suivante')).toBeDisabled();
  await phone.tap('Page précédente');
  await expect(drawnPage(phone)).toContainText('Page 3');

  const fitted = await measurePage(phone);
  await phone.button('Agrandir').click({ clickCount: 3 });
  await expect(phone.button('Agrandir')).toBeDisabled();
  await expectZoom(phone, 4);
  const { pixels } = await measurePage(phone);
  expect(pixels).toBeGreaterThan(2 * fitted.pixels);
  expect(pixels).toBeLessThanOrEqual(4e6);
  await phone.tap('Réduire');
  await expectZoom(phone, 3);
});

test('the next page is drawn ahead, and no more than two pages stay in memory', async ({
  phone,
}) => {
  await openSheet(phone);
  await phone.tap('Agrandir');
  await expect(phone.button('Réduire')).toBeEnabled();
  await drawnPage(phone).evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    window.pages = [];
    HTMLCanvasElement.prototype.getContext = function (kind, options) {
      if (options?.alpha === false) window.pages.push(this);
      return getContext.call(this, kind, options);
    };
  });
  const listPages = () =>
    drawnPage(phone).evaluate(() =>
      window.pages.map((page) => (page.isConnected ? 'shown' : page.width ? 'held' : 'freed')),
    );

  await phone.tap('Réduire');
  await expect.poll(listPages).toEqual(['shown', 'held']);
  await phone.tap('Page suivante');
  await expect.poll(listPages).toEqual(['freed', 'shown', 'held']);
  await expect(drawnPage(phone)).toContainText('Page 2');
  expect((await measurePage(phone)).inked).toBeGreaterThan(0.2);
  await phone.tap('Agrandir');
  await expect.poll(listPages).toEqual(['freed', 'freed', 'freed', 'shown']);
});

test('a swipe turns the page, and a pinch or a double tap zooms it', async ({ phone }) => {
  await openSheet(phone);
  const session = await phone.context.newCDPSession(phone.page);
  const touch = (type, xs) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ id, x, y: 300 })),
    });
  async function slide(from, to) {
    await touch('touchStart', from);
    for (const part of [0.25, 0.5, 0.75, 1]) {
      await touch(
        'touchMove',
        from.map((x, finger) => x + part * (to[finger] - x)),
      );
    }
    await touch('touchEnd', []);
  }

  await slide([300], [60]);
  await expect(phone.text('Page 2 sur 4')).toBeVisible();
  await slide([140, 220], [80, 280]);
  await expectZoom(phone, 2.5);
  await slide([300], [60]);
  await phone.page.mouse.dblclick(180, 300);
  await expectZoom(phone, 1);
  await expect(phone.button('Réduire')).toBeDisabled();
  await expect(phone.text('Page 2 sur 4')).toBeVisible();
});

test('the viewer hears messages as Android sends them, and can make no request', async ({
  phone,
  packServer,
}) => {
  await openSheet(phone);
  const outcome = await drawnPage(phone).evaluate((canvas, url) => {
    document.dispatchEvent(new MessageEvent('message', { data: '{"type":"turn","step":1}' }));
    return fetch(url).then(
      () => 'sent',
      () => 'refused',
    );
  }, `${packServer.url}/from-viewer`);
  await expect(phone.text('Page 2 sur 4')).toBeVisible();
  expect(outcome).toBe('refused');
  expect(packServer.requests).not.toContain('/from-viewer');
});

test('a video pauses, plays again after its end, and stops when its screen is left', async ({
  phone,
}) => {
  await openLibrary(phone, [VIDEO]);
  await openItem(phone, VIDEO);
  await expectVideoPast(phone, 0.3);
  const video = await phone.page.locator('video').elementHandle();
  const isPaused = () => video.evaluate(({ paused }) => paused);
  await phone.tap('Pause');
  await expect.poll(isPaused).toBe(true);
  await video.evaluate((element) => (element.currentTime = element.duration - 0.5));
  await phone.tap('Regarder');
  await phone.tap('Revoir');
  await expect(phone.button('Pause')).toBeVisible();
  await expectVideoPast(phone, 0.3);
  expect(await video.evaluate(({ currentTime }) => currentTime)).toBeLessThan(30);
  await phone.back();
  await expect.poll(isPaused).toBe(true);
});

test('a file that arrives damaged gives a message and Retry', async ({ phone, packServer }) => {
  await openLibrary(phone);
  packServer.intercept = (request, response, next) =>
    request.path.endsWith('.pdf') && request.method === 'GET'
      ? response.send('<html>Rechargez</html>')
      : next();
  await cardButton(phone, SHEET, 'packs.download').click();
  await expect(cardOf(phone, SHEET)).toContainText('Le fichier reçu est abîmé.');
  await expect(cardButton(phone, SHEET, 'library.open.pdf')).toBeHidden();
  packServer.intercept = null;
  await cardButton(phone, SHEET, 'common.retry').click();
  await openItem(phone, SHEET);
  await expect(drawnPage(phone)).toBeVisible();
});

for (const [id, extension, expectOpen] of [
  [SHEET, '.pdf', (phone) => expect(drawnPage(phone)).toBeVisible()],
  [VIDEO, '.mp4', (phone) => expectVideoPast(phone, 0.3)],
]) {
  test(`a ${extension} damaged on the phone gives a message, and Repair mends it`, async ({
    phone,
  }) => {
    await openLibrary(phone, [id]);
    await damageFiles(phone, extension);
    await openItem(phone, id);
    await expect(phone.text('Ce fichier est abîmé')).toBeVisible();
    await phone.setFaults({ diskBytes: 2e6 });
    await phone.tap('Réparer');
    await expect(phone.text('Le téléphone est plein.')).toBeVisible();
    await phone.setFaults({ diskBytes: 2e9 });
    await phone.tap('Réparer');
    await expectOpen(phone);
  });
}

test('a WebView too old for the viewer offers another app', async ({ phone }) => {
  await ageWebView(phone);
  await phone.context.addInitScript(() => {
    window.open = async (uri) => (window.shared = (await (await fetch(uri)).text()).slice(0, 5));
  });
  await openLibrary(phone, [SHEET]);
  await openItem(phone, SHEET);
  await expect(phone.text('Le document ne s’affiche pas')).toBeVisible();
  await phone.tap('Ouvrir avec une autre application');
  await expect.poll(() => phone.page.evaluate(() => window.shared)).toBe('%PDF-');
});

test('with no list yet the Library asks for a connection, then fills by theme', async ({
  phone,
}) => {
  await phone.setOffline(true);
  await openLibrary(phone);
  await expect(phone.text('Connexion nécessaire')).toBeVisible();
  await phone.setOffline(false);
  await expect(cardOf(phone, VIDEO)).toContainText('Vidéo de 2 minutes');
  await phone.page.getByRole('radio', { name: 'Cacao' }).click();
  await expect(phone.text('Créer sa cacaoyère')).toBeVisible();
  await expect(cardOf(phone, VIDEO)).toBeHidden();
});

test('French items are labelled for an Ewé reader', async ({ phone }) => {
  await openLibrary(phone, [], 'ee');
  await expect(cardOf(phone, SHEET)).toContainText(phone.t('common.inFrench'));
  await expect(cardOf(phone, VIDEO)).toContainText(phone.t('packs.voice.fr'));
});
