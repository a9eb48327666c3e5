import { expect, test } from './support/fixtures.js';
import { readPackEntry } from './support/learning.js';
import { createCuts } from './support/cuts.js';

const GARDEN = 'market_gardening-fr';
const SLOWLY = { timeout: 90000 };

async function startDownload(phone) {
  await phone.open();
  await phone.tap('Français');
  const card = () => phone.page.getByTestId(`pack-${GARDEN}`);
  const tap = (name) => card().getByRole('button', { name }).click();
  await tap('Télécharger');
  return { card, tap };
}

/** Holds every answer after the first few, until `intercept` is cleared. */
function stallAfter(packServer, count) {
  packServer.intercept = (request, response, next) => packServer.requests.length <= count && next();
}

/** Runs in the page. */
const measureFile = (name) =>
  new Promise((resolve) => {
    indexedDB.open('nuku-files').onsuccess = ({ target }) => {
      const request = target.result.transaction('rows').objectStore('rows').get(name);
      request.onsuccess = () => resolve(request.result?.size);
    };
  });

test('with no connection, first launch says so and goes on to Home', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.open();
  await phone.tap('Français');
  await expect(phone.text('Connexion nécessaire')).toBeVisible();
  await phone.tap('Continuer');
  await expect(phone.text('Hors ligne')).toBeVisible();

  await phone.tap('Télécharger un cours');
  await phone.setOffline(false);
  await expect(phone.page.getByTestId('pack-rice-fr')).toContainText(/\d\sMo/);
});

test('a download pauses, survives a kill offline, resumes by itself and can be deleted', async ({
  phone,
  packServer,
}) => {
  stallAfter(packServer, 12);
  const { card, tap } = await startDownload(phone);
  await expect.poll(() => packServer.requests.length).toBe(13);
  await tap('Pause');
  await expect(card().getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await tap('Reprendre');
  await expect.poll(() => packServer.requests.length).toBe(14);

  await phone.setOffline(true);
  await phone.open();
  await phone.tap('Français');
  await expect(card()).toContainText('reprendra quand le réseau reviendra');
  const alreadyFetched = packServer.requests.splice(0).slice(1, 12);
  packServer.intercept = null;
  await phone.setOffline(false);
  await expect(card()).toContainText('Sur le téléphone', SLOWLY);
  expect(packServer.requests.filter((path) => alreadyFetched.includes(path))).toEqual([]);

  await tap('Supprimer');
  await phone.tap('Supprimer');
  await expect(card().getByRole('button', { name: 'Télécharger' })).toBeVisible();
});

test('a double tap presses one button, and cancelling asks first', async ({
  phone,
  packServer,
}) => {
  stallAfter(packServer, 12);
  const { card, tap } = await startDownload(phone);
  await card()
    .getByRole('button', { name: 'Pause' })
    .dblclick({ position: { x: 20, y: 20 } });
  await tap('Annuler');
  await expect(phone.text('Supprimer ce qui est déjà reçu ?')).toBeVisible();
  await phone.tap('Supprimer');
  await expect(card().getByRole('button', { name: 'Télécharger' })).toBeVisible();
});

test('ten cuts cost at most 2% more bytes', async ({ phone, packServer }) => {
  const cuts = createCuts(10, (name, bytes) =>
    expect.poll(() => phone.page.evaluate(measureFile, `packs/${name}.part`)).toBe(bytes),
  );
  packServer.intercept = cuts.handle;
  await phone.start({ packs: [GARDEN] });
  expect(cuts.left).toBe(0);
  expect(cuts.sentBytes).toBeLessThanOrEqual(1.02 * readPackEntry(GARDEN).sizeBytes);
});

test('a captive portal’s page fails the download, and Retry completes it', async ({
  phone,
  packServer,
}) => {
  packServer.intercept = (request, response, next) =>
    request.path.endsWith('.ogg') ? response.send('<html>Achetez un forfait</html>') : next();
  const { card, tap } = await startDownload(phone);
  await expect(card()).toContainText('Le fichier reçu est abîmé.');
  packServer.intercept = null;
  await tap('Réessayer');
  await expect(card()).toContainText('Sur le téléphone', SLOWLY);
});

test('a disk that fills part-way says so, and Retry goes on once there is room', async ({
  phone,
  packServer,
}) => {
  packServer.intercept = async (request, response, next) => {
    if (packServer.requests.length === 12) await phone.setFaults({ diskBytes: 0 });
    next();
  };
  const { card, tap } = await startDownload(phone);
  await expect(card()).toContainText('Le téléphone est plein.');
  await phone.setFaults({ diskBytes: undefined });
  await tap('Réessayer');
  await expect(card()).toContainText('Sur le téléphone', SLOWLY);
});

test('a silent server ends in Resume', async ({ phone, packServer }) => {
  await phone.context.clock.install();
  stallAfter(packServer, 3);
  const { card, tap } = await startDownload(phone);
  await expect.poll(() => packServer.requests.length).toBe(4);
  await phone.context.clock.fastForward(21000);
  await expect(card()).toContainText('Le serveur ne répond pas');
  packServer.intercept = null;
  await tap('Reprendre');
  await expect(card()).toContainText('Sur le téléphone', SLOWLY);
});
