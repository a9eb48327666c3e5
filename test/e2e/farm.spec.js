import { createSampleFarm } from '../../dev/sampleFarm.js';
import { LEARNING, sampleBackup } from '../support/sampleBackup.js';
import { farmerOn } from './support/farmer.js';
import { test as base, expect } from './support/fixtures.js';
import { SHEET } from './support/library.js';

async function startAt(phone, instant, options) {
  await phone.context.clock.setSystemTime(new Date(instant));
  await phone.start(options);
  return farmerOn(phone);
}

const NOW = '2027-04-15T09:00:00Z';
const test = base.extend({ farmer: async ({ phone }, use) => use(await startAt(phone, NOW)) });

async function sellFirstEwe(farmer) {
  await farmer.open('sheep');
  await farmer.add('sheep', { tag: 'T-01', sex: 'F' });
  await farmer.card('T-01').click();
  await farmer.add('sheepEvents', { type: 'sale', amountFcfa: '60 000' });
}

test('an empty flock offers its first animal, whose tag is then refused to another', async ({
  phone,
  farmer,
}) => {
  await farmer.open('sheep');
  await expect(phone.text('Aucun animal')).toBeVisible();
  await phone.tap('Ajouter le premier animal');
  await farmer.save({ tag: 'T-01', sex: 'F' });

  await phone.tap('Ajouter un animal');
  for (const tag of ['T-01', ' t -01 ']) {
    await farmer.submit({ tag, sex: 'M' });
    await expect(farmer.field('tag').getByRole('alert')).toContainText('porte déjà ce numéro');
    await expect(farmer.field('tag').getByRole('textbox')).toHaveValue(tag);
  }
  await farmer.save({ tag: 'T-02', motherId: 'T-01' });
  await expect(phone.text('2 animaux dans le troupeau')).toBeVisible();
  await farmer.card('T-02').click();
  await expect(phone.text('Mère : T-01')).toBeVisible();
});

test('a cost makes an expense that follows its activity, with no network request', async ({
  phone,
  farmer,
  appUrl,
}) => {
  const requests = [];
  phone.context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await phone.open();
  await farmer.open();
  await farmer.plant();
  await farmer.add('activities', { type: 'weeding', costFcfa: '15 000' });
  await farmer.back(2);
  await farmer.tab('finances').click();
  await expect(farmer.entries()).toHaveText([/Sarclage.*Parcelle Bas-fond.*−15\s000\sF/]);

  await farmer.entries().click();
  await farmer.save({ costFcfa: '18000' });
  await expect(farmer.total('expense')).toHaveText('−18 000 F');

  await farmer.tab('crops').click();
  await farmer.card('Bas-fond').click();
  await farmer.card('Riz').click();
  await farmer.entries().click();
  await farmer.remove();
  await expect(phone.button('Ajouter le premier travail')).toBeVisible();
  await farmer.back(2);
  await farmer.tab('finances').click();
  await expect(phone.button('Ajouter la première opération')).toBeVisible();

  // The browser fetches the app's own code and fonts, which a phone has installed.
  const isOwnFile = (request) =>
    request === `GET ${appUrl}/` ||
    ['_expo/static', 'assets'].some((folder) => request.startsWith(`GET ${appUrl}/${folder}/`));
  expect(requests.some(isOwnFile)).toBe(true);
  expect(requests.filter((request) => !isOwnFile(request))).toEqual([]);
});

test('a sale makes an income and a sold sheep, which takes only notes', async ({
  phone,
  farmer,
}) => {
  await phone.setOffline(true);
  await sellFirstEwe(farmer);
  await expect(phone.text('Vendu')).toBeVisible();
  await farmer.begin('sheepEvents');
  await expect(phone.page.getByRole('radio')).toHaveText([/Note/]);
  await farmer.save({ notes: 'Payé en deux fois' });

  await phone.open();
  await farmer.open('finances');
  await expect(farmer.entries()).toHaveText([/Vente de mouton.*Animal T-01.*\+60\s000\sF/]);

  await farmer.entries().click();
  await farmer.save({ type: 'death' });
  await expect(phone.button('Ajouter la première opération')).toBeVisible();
  await farmer.tab('sheep').click();
  await expect(farmer.card('T-01')).toContainText('Mort');
});

test('deleting a sale asks for a new tag when another sheep wears the old one', async ({
  phone,
  farmer,
}) => {
  await sellFirstEwe(farmer);
  await phone.back();
  await farmer.add('sheep', { tag: 'T-01', sex: 'M' });
  await farmer.card('Vendu').click();
  await farmer.entries().click();
  await phone.tap('Supprimer');

  const confirm = farmer.dialog().getByRole('button', { name: 'Supprimer' });
  await expect(confirm).toBeDisabled();
  await phone.page.getByLabel('Nouveau numéro').fill('t-01');
  await expect(farmer.dialog().getByRole('alert')).toContainText('porte déjà ce numéro');
  await phone.page.getByLabel('Nouveau numéro').fill('T-09');
  await confirm.click();
  await expect(phone.button('Ajouter le premier événement')).toBeVisible();
  await phone.back();
  await expect(farmer.card('Présent')).toHaveText([/T-01/, /T-09/]);
});

test('the summary nets a month, and filters by category', async ({ phone, farmer }) => {
  await farmer.open('finances');
  for (const [kind, category, amountFcfa, date] of [
    ['income', 'crop_sale', '70 000', '2027-03-01'],
    ['income', 'support', '30.000', '2027-03-31'],
    ['expense', 'transport', '40000 F', '2027-03-15'],
    ['expense', 'transport', '5000', '2027-04-01'],
  ]) {
    await farmer.add('transactions', { kind, category, amountFcfa, date });
  }
  await expect(farmer.total('net')).toHaveText('+55 000 F');

  await farmer.filter('farm.ledger.period', 'farm.ledger.spans.month');
  await phone.tap('Période précédente');
  await expect(farmer.total('income')).toHaveText('+100 000 F');
  await expect(farmer.total('expense')).toHaveText('−40 000 F');
  await expect(farmer.total('net')).toHaveText('+60 000 F');
  await expect(phone.page.getByRole('img', { name: /par mois.*mars 2027/ })).toBeVisible();
  await phone.tap('Chiffres par mois');
  await expect(phone.page.getByTestId('month-chart')).toContainText('mars 2027+100 000 F−40 000 F');

  await farmer.filter('farm.fields.category', 'farm.words.transport');
  await expect(farmer.entries()).toHaveText([/15\/03\/2027/]);
  await farmer.add('transactions', { kind: 'income', amountFcfa: '700' });
  await expect(farmer.entries().first()).toContainText('+700 F');
});

test('a manual transaction is edited, then deleted, for good', async ({ phone, farmer }) => {
  await farmer.open('finances');
  await farmer.add('transactions', { kind: 'income', amountFcfa: '9000', label: 'Gombo' });
  await farmer.add('transactions', { kind: 'income', amountFcfa: '2500', label: 'Houe' });
  await farmer.card('Houe').click();
  await farmer.save({
    kind: 'expense',
    category: 'transport',
    amountFcfa: '3000',
    label: 'Taxi',
    date: '2027-04-02',
  });
  await expect(farmer.total('net')).toHaveText('+6 000 F');

  await phone.open();
  await farmer.open('finances');
  await expect(farmer.entries()).toHaveText([/Gombo/, /Taxi.*02\/04\/2027−3\s000\sF/]);
  await farmer.card('Taxi').click();
  await farmer.remove();
  await expect(farmer.total('net')).toHaveText('+9 000 F');

  await phone.open();
  await farmer.open('finances');
  await expect(farmer.entries()).toHaveText([/Gombo/]);
});

test('numbers are read as people type them, and saving again changes nothing', async ({
  phone,
  farmer,
}) => {
  await farmer.open();
  await farmer.add('plots', { name: 'Virgule', areaHa: '0,25' });
  await farmer.add('plots', { name: 'Point', areaHa: '0.25' });
  await expect(phone.text('0,25 ha')).toHaveCount(2);

  await farmer.tab('finances').click();
  await farmer.begin('transactions');
  await farmer.submit({ kind: 'expense', amountFcfa: '1500,5', label: 'Houe' });
  await expect(phone.text('Le franc n’a pas de centimes')).toBeInViewport();
  await farmer.save({ amountFcfa: '15.000' });
  await farmer.entries().click();
  await farmer.save();
  await expect(farmer.total('expense')).toHaveText('−15 000 F');

  await farmer.tab('sheep').click();
  await farmer.add('sheep', { tag: 'T-01', sex: 'F' });
  await farmer.card('T-01').click();
  await farmer.add('sheepEvents', { type: 'weighing', weightKg: '12,5', date: '2027-03-01' });
  await expect(farmer.entries()).toContainText('12,5 kg');
  await expect(phone.page.getByTestId('weight-chart')).toHaveCount(0);
  await farmer.add('sheepEvents', { type: 'weighing', weightKg: '16 kg' });
  await expect(
    phone.page.getByRole('img', { name: /12,5\skg le 01\/03\/2027, 16\skg/ }),
  ).toBeVisible();
});

for (const [timezoneId, offset] of [
  ['America/Los_Angeles', '-07:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test(`days do not shift in ${timezoneId}`, async ({ newPhone }) => {
    const phone = await newPhone({ timezoneId });
    const farmer = await startAt(phone, `2027-03-20T00:10:00${offset}`);
    await farmer.open('finances');
    await farmer.add('transactions', { kind: 'expense', amountFcfa: '500', date: '2027-03-01' });
    for (const amountFcfa of ['600', '700']) {
      await farmer.entries().click();
      await farmer.save({ amountFcfa });
    }
    await expect(farmer.entries()).toHaveText([/01\/03\/2027−700/]);

    for (const time of ['00:10', '23:50']) {
      await phone.context.clock.setSystemTime(new Date(`2027-03-20T${time}:00${offset}`));
      await farmer.begin('transactions');
      await farmer.submit({ kind: 'expense', amountFcfa: '100', label: time, date: '2027-03-21' });
      await expect(farmer.field('date').getByRole('alert')).toContainText('pas encore arrivé');
      await farmer.save({ date: '2027-03-20' });
      await expect(farmer.entries().first()).toHaveText(new RegExp(`${time}.*20/03/2027`));
    }
  });
}

test('a plan starts on its day, a harvest ends it, and deleting the plot says what goes', async ({
  phone,
  farmer,
}) => {
  await farmer.open();
  await farmer.plant({
    crop: 'rice',
    status: 'planned',
    sowingDate: '2027-04-20',
    expectedHarvestDate: '2027-08-20',
  });
  await expect(phone.text(/^Prévu$/)).toBeVisible();
  await expect(phone.text('Récolte prévue : 20/08/2027')).toBeVisible();
  await farmer.add('activities', {
    type: 'sowing',
    isPlanned: 'planned',
    date: '2027-04-20',
    costFcfa: '8000',
  });
  await farmer.back(2);
  await farmer.tab('finances').click();
  await expect(farmer.entries()).toContainText('Prévu');
  await expect(farmer.total('expense')).toHaveText('0 F');

  await phone.context.clock.setSystemTime(new Date('2027-04-20T06:00:00Z'));
  await phone.open();
  await farmer.open('finances');
  await expect(farmer.total('expense')).toHaveText('−8 000 F');
  await farmer.tab('crops').click();
  await farmer.card('En cours').click();
  await farmer.card('Riz').click();
  await farmer.add('activities', { type: 'harvest', quantity: '1 200', costFcfa: '4000' });
  await expect(phone.text('Récolté')).toBeVisible();
  await expect(phone.text('Récolte prévue')).toHaveCount(0);
  await expect(phone.text('Récolte : 1 200 kg')).toBeVisible();

  await phone.back();
  await phone.tap('Supprimer');
  await expect(farmer.dialog()).toContainText(/1 culture.*2 travaux.*12\s000\sF de dépenses/);
  await farmer.answer('common.delete');
  await expect(phone.button('Ajouter la première parcelle')).toBeVisible();
  await farmer.tab('finances').click();
  await expect(phone.button('Ajouter la première opération')).toBeVisible();
});

test('a failed save keeps the form, and a double tap saves once', async ({ phone, farmer }) => {
  await farmer.open('finances');
  await farmer.begin('transactions');
  await phone.setFaults({ isStorageFull: true });
  await farmer.submit({ kind: 'income', amountFcfa: '2500' });
  await expect(farmer.dialog()).toContainText('Rien n’a été enregistré');
  await phone.tap('Fermer');
  await expect(farmer.field('amountFcfa').getByRole('textbox')).toHaveValue('2500');

  await phone.setFaults({ isStorageFull: false });
  await phone.button('Enregistrer').evaluate((button) => [button.click(), button.click()]);
  await expect(farmer.entries()).toHaveCount(1);
  await phone.open();
  await farmer.open('finances');
  await expect(farmer.total('net')).toHaveText('+2 500 F');
});

for (const [topic, typed] of [
  ['rice', 'Riz '],
  ['cocoa', 'CACAO'],
]) {
  test(`a ${topic} cycle suggests the same lesson on its screen and in Learn`, async ({
    phone,
  }) => {
    const farmer = await startAt(phone, NOW, { packs: [`${topic}-fr`] });
    await farmer.open();
    await farmer.add('plots', { name: 'Bas-fond', areaHa: '1' });
    await farmer.card('Bas-fond').click();
    await farmer.begin('cycles');
    await farmer.fill({ crop: 'other', sowingDate: '2027-03-25' });
    await farmer.save({ crop: typed });
    await farmer.card('En cours').click();

    const advice = phone.page.getByTestId('cycle-advice').first();
    const line = await advice.innerText();
    await expect(phone.button('Ajouter le premier travail')).toBeInViewport({ ratio: 1 });
    await advice.click();
    await expect(advice).toBeHidden();
    await farmer.back(4);
    await phone.tap('Apprendre');
    await expect(phone.text(line)).toBeVisible();
  });
}

test('erasing empties every list and keeps the packs, and a backup brings all back', async ({
  phone,
}) => {
  const farmer = await startAt(phone, NOW, { packs: ['rice-fr'] });
  await farmer.restore(sampleBackup({ farm: createSampleFarm(200), ...LEARNING }));
  await sellFirstEwe(farmer);
  await farmer.back(2);

  await farmer.openSetting('Erase');
  await expect(phone.text('7 animaux')).toBeVisible();
  await expect(phone.text('2 personnes')).toBeVisible();
  const backup = await farmer.exportBackup();
  await expect(phone.button('Effacer pour toujours')).toBeDisabled();
  await phone.page.getByLabel('Pour confirmer, écrivez EFFACER').fill('effacer ');
  await phone.tap('Effacer pour toujours');
  await expect(phone.text('Vos données sont effacées')).toBeVisible();

  await phone.open();
  await farmer.open();
  for (const [tab, first] of [
    ['crops', 'la première parcelle'],
    ['sheep', 'le premier animal'],
    ['finances', 'la première opération'],
  ]) {
    await farmer.tab(tab).click();
    await expect(phone.button(`Ajouter ${first}`)).toBeVisible();
  }
  await phone.back();
  await farmer.openSetting('PackList');
  await expect(phone.page.getByTestId('pack-rice-fr')).toContainText(phone.t('packs.ready'));
  await farmer.back(2);

  await farmer.restore(backup);
  await phone.open();
  await farmer.openSetting('Backup');
  const { slices } = JSON.parse(await farmer.exportBackup());
  expect(slices).toEqual(JSON.parse(backup).slices);
  expect(slices.progress.state).toEqual(LEARNING.progress);
});

test('a file that cannot be restored is refused with its cause, and nothing changes', async ({
  phone,
  farmer,
}) => {
  await sellFirstEwe(farmer);
  await farmer.back(2);
  await farmer.openSetting('Backup');
  const backup = await farmer.exportBackup();
  for (const [text, cause] of [
    [backup.slice(0, -9), 'abîmé ou incomplet'],
    ['{"contacts":[]}', 'pas une copie faite par Nuku'],
    [backup.replace('"format":1', '"format":2'), 'version plus récente'],
    [backup.replace('60000', '90000'), 'ne correspond pas'],
  ]) {
    await farmer.pickBackup(text);
    await expect(farmer.dialog().getByRole('alert')).toContainText(cause);
    await phone.tap('Fermer');
  }
  expect(JSON.parse(await farmer.exportBackup()).slices).toEqual(JSON.parse(backup).slices);
});

test('the automatic copy is offered when the database has vanished', async ({ phone, farmer }) => {
  await sellFirstEwe(farmer);
  await farmer.loseDatabase();
  await phone.tap('Voir la copie');
  await phone.tap('Reprendre la copie');
  await phone.tap('Tout remplacer');
  await phone.tap('Aller à l’accueil');
  await expect(phone.button('Ma ferme')).toBeVisible();
  await expect(phone.button('Voir la copie')).toHaveCount(0);
  await farmer.open('finances');
  await expect(farmer.total('income')).toHaveText('+60 000 F');
});

test('a lost row leads from My Farm to the phone’s own copy', async ({ phone, farmer }) => {
  await sellFirstEwe(farmer);
  await farmer.leave();
  await farmer.loseRow('farm/sheep');
  await phone.tap('Ma ferme');
  await expect(phone.text('Des données sont abîmées')).toBeVisible();
  await phone.tap('Voir la copie');
  await phone.tap('Reprendre la copie');
  await expect(farmer.dialog()).toContainText('seulement les données abîmées');
  await farmer.answer('rescue.restore');
  await phone.tap('Aller à l’accueil');
  await farmer.open('finances');
  await expect(farmer.entries()).toHaveText([/Animal T-01.*\+60\s000\sF/]);
});

test('a lost row can be erased, while a failed read only offers Retry', async ({
  phone,
  farmer,
}) => {
  await sellFirstEwe(farmer);
  await farmer.loseRow('farm/sheep', { faultyKeys: '/farm/', failedReads: 999 });
  await phone.tap('Ma ferme');
  await expect(phone.text('Rien n’est effacé')).toBeVisible();
  await expect(phone.button('Tout effacer')).toHaveCount(0);

  await phone.setFaults({ failedReads: 0 });
  await phone.tap('Réessayer');
  await phone.tap('Sauvegarde');
  await expect(phone.button('Choisir un fichier')).toBeVisible();
  await phone.back();
  await phone.tap('Tout effacer');
  await expect(phone.text(/^Ma ferme$/)).toBeVisible();
  await expect(phone.text('Nuku ne peut pas en faire une copie')).toBeVisible();
  await phone.page.getByRole('textbox').fill('EFFACER');
  await phone.tap('Effacer pour toujours');
  await phone.tap('Aller à l’accueil');
  await farmer.open('sheep');
  await expect(phone.button('Ajouter le premier animal')).toBeVisible();
});

test('Settings counts only the updates that its pack list shows', async ({ phone, packServer }) => {
  await phone.start({ packs: ['games-fr'] });
  await phone.tap(phone.t('home.library'));
  await phone.download(SHEET);

  const list = await (await fetch(`${packServer.url}/listPacks?audio=opus`)).json();
  const checksum = '0'.repeat(64);
  const packs = list.packs.map((pack) => ({
    ...pack,
    version: pack.version + 1,
    checksum,
    manifest: { ...pack.manifest, name: `${checksum}.json` },
  }));
  packServer.intercept = (request, response) => response.json({ ...list, packs });
  await phone.open();
  await phone.tap('Réglages');
  await expect(phone.page.getByTestId('settings-PackList')).toContainText('1 mise à jour');
});

test('long lists draw only the rows near the screen, and Settings counts their space', async ({
  phone,
  farmer,
}) => {
  await farmer.restore(sampleBackup({ farm: createSampleFarm(5000) }));
  await farmer.open('finances');
  await expect(farmer.entries().nth(3)).toBeAttached();
  expect(await farmer.entries().count()).toBeLessThan(40);
  await farmer.tab('sheep').click();
  await phone.page.getByRole('searchbox').fill('t-47-2');
  await expect(farmer.card('Présent')).toHaveText([/T-47-2/]);
  await phone.back();
  await phone.tap('Réglages');
  await expect(phone.page.getByTestId('storage-personal')).toHaveText(/^[12](,\d)?\sMo$/);
});

test('Settings changes the language for good, and says whether it is a draft', async ({
  phone,
}) => {
  await phone.start();
  await phone.tap('Réglages');
  await phone.page.getByRole('radio', { name: 'Eʋegbe' }).click();
  phone.language = 'ee';
  await expect(phone.page.getByRole('radio', { name: 'Eʋegbe' })).toBeChecked();
  await expect(phone.text(phone.t('settings.draft'))).toHaveCount(Number(phone.t('meta.isDraft')));
  await phone.back();
  await phone.open();
  await phone.tap(phone.t('home.settings'));
  await expect(phone.page.getByRole('radio', { name: 'Eʋegbe' })).toBeChecked();
});
