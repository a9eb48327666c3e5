import { createSampleFarm } from '../../../../dev/sampleFarm.js';
import { addDays, toDay } from '../../../../src/utils/dates.js';
import { sampleBackup } from '../../../support/sampleBackup.js';
import { farmerOn } from '../farmer.js';

const inDays = (count) => addDays(toDay(new Date()), count);

async function tourCrops(phone, farmer, visit) {
  await visit('farm-crops-empty');
  await farmer.begin('plots');
  await farmer.submit({ areaHa: '1.000' });
  await farmer.field('name').getByRole('alert').waitFor();
  await visit('farm-plot-errors');
  await phone.back();
  await visit('farm-discard');
  await farmer.answer('common.cancel');
  await farmer.save({ name: 'Bas-fond de Kpélé', areaHa: '2,5', notes: 'Près de la rivière' });
  await farmer.card('Bas-fond').click();
  await visit('farm-plot-empty');
  await farmer.begin('cycles');
  await farmer.fill({ crop: 'other' });
  await farmer.submit({ crop: 'Fonio', areaHa: '3' });
  await farmer.field('areaHa').getByRole('alert').waitFor();
  await visit('farm-cycle-errors');
  await farmer.field('crop').getByRole('radio').first().click();
  await farmer.fill({ areaHa: '2' });
  await visit('farm-cycle-form');
  await farmer.save({ status: 'planned', sowingDate: inDays(3), expectedHarvestDate: inDays(120) });
  await visit('farm-plot');
  await phone.page.getByTestId('farm-cycle').click();
  await visit('farm-cycle-planned');
  await phone.tap(phone.t('farm.cycles.markSown'));
  await farmer.begin('activities');
  await farmer.fill({ type: 'ploughing' });
  await visit('farm-activity-form');
  await farmer.save({ date: inDays(-40), costFcfa: '35 000', quantity: '2', unit: 'jours' });
  await farmer.add('activities', {
    type: 'weeding',
    isPlanned: 'planned',
    date: inDays(20),
    costFcfa: '15000',
  });
  await visit('farm-cycle');
  await farmer.add('activities', { type: 'harvest', quantity: '7 250,5' });
  await visit('farm-cycle-harvested');
  await phone.back();
  await phone.tap(phone.t('common.delete'));
  await visit('farm-plot-delete');
  await farmer.answer('common.cancel');
  await phone.back();
  await visit('farm-crops');
}

async function tourSheep(phone, farmer, visit) {
  await farmer.tab('sheep').click();
  await visit('farm-sheep-empty');
  await farmer.begin('sheep');
  await farmer.fill({ tag: 'T-01', sex: 'F', birthDate: inDays(-400) });
  await visit('farm-sheep-form');
  await farmer.save();
  await farmer.card('T-01').click();
  await visit('farm-animal-empty');
  await farmer.add('sheepEvents', { type: 'weighing', date: inDays(-300), weightKg: '12,5' });
  await farmer.add('sheepEvents', { type: 'weighing', date: inDays(-100), weightKg: '24' });
  await visit('farm-animal');
  await farmer.begin('sheepEvents');
  await farmer.fill({ type: 'sale', date: inDays(-70), amountFcfa: '60 000' });
  await visit('farm-event-form');
  await farmer.save();
  await farmer.begin('sheepEvents');
  await visit('farm-notes-only');
  await farmer.back(2);
  await farmer.add('sheep', { tag: 'T-01', sex: 'M' });
  await visit('farm-sheep');
}

async function tourFinances(phone, farmer, visit) {
  await farmer.tab('finances').click();
  await visit('farm-finances');
  await phone.tap(phone.t('farm.ledger.figures'));
  await visit('farm-month-figures');
  await phone.tap(phone.t('farm.ledger.figures'));
  await farmer.entries().nth(1).scrollIntoViewIfNeeded();
  await visit('farm-transactions');
  await farmer.card(`${phone.t('farm.fields.category')} :`).click();
  await visit('farm-filter');
  await farmer.answer('common.close');
  await farmer.filter('farm.fields.category', 'farm.words.sheep_sale');
  await farmer.entries().click();
  await phone.tap(phone.t('common.delete'));
  await visit('farm-new-tag');
  await farmer.answer('common.cancel');
  await phone.back();
  await farmer.filter('farm.ledger.period', 'farm.ledger.spans.dates');
  await visit('farm-dates');
  await farmer.filter('farm.ledger.period', 'farm.ledger.spans.month');
  await visit('farm-no-match');
  await farmer.begin('transactions');
  await farmer.fill({ kind: 'expense' });
  await visit('farm-transaction-form');
  await phone.setFaults({ isStorageFull: true });
  await farmer.submit({ kind: 'income', amountFcfa: '100 000 000', category: 'crop_sale' });
  await phone.text(phone.t('common.saveFailed')).waitFor();
  await visit('farm-save-failed');
  await phone.setFaults({ isStorageFull: false });
  await farmer.answer('common.close');
  for (const retry of await phone.button(phone.t('common.retry')).all()) await retry.click();
  await farmer.save();
  await visit('farm-large-total');
}

async function tourLargeFlock(phone, farmer, visit) {
  await phone.back();
  await farmer.restore(sampleBackup({ farm: createSampleFarm(400) }));
  await farmer.open('sheep');
  await visit('farm-flock');
  await phone.page.getByRole('searchbox').fill('Z');
  await phone.text(phone.t('farm.noMatch')).waitFor();
  await visit('farm-flock-no-match');
}

/** Needs a phone with no farm records. */
export async function tourFarm(phone, visit) {
  const farmer = farmerOn(phone);
  await farmer.open('finances');
  await visit('farm-finances-empty');
  await farmer.tab('crops').click();
  for (const tour of [tourCrops, tourSheep, tourFinances, tourLargeFlock])
    await tour(phone, farmer, visit);
  await phone.back();
}
