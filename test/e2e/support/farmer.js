import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

/** What a person does in My Farm and Settings, in any language. */
export function farmerOn(phone) {
  const { t } = phone;
  const visible = (locator) => locator.filter({ visible: true });
  const dialog = () => phone.page.getByRole('dialog');

  const farmer = {
    dialog,
    field: (name) => phone.page.getByTestId(`field-${name}`),
    entries: () => visible(phone.page.getByTestId('farm-entry')),
    card: (name) => phone.page.getByRole('button', { name }),
    total: (name) => phone.page.getByTestId(`total-${name}`),
    tab: (name) => phone.page.getByRole('tab', { name: t(`farm.tabs.${name}`) }),
    answer: (key) =>
      dialog()
        .getByRole('button', { name: t(key), exact: true })
        .click(),

    /** From Home. */
    async open(tab = 'crops') {
      await phone.tap(t('home.farm'));
      await farmer.tab(tab).click();
    },

    async back(count) {
      for (let step = 0; step < count; step += 1) await phone.back();
    },

    async pickDay(opener, day) {
      await opener.click();
      await phone.page.locator('input[type=date]').fill(day);
      await opener.click();
    },

    /** A value is a day, the name of a word in a field that offers a choice, or text to type. */
    async fill(values) {
      for (const [name, value] of Object.entries(values)) {
        const field = farmer.field(name);
        await field.waitFor();
        if (/date$/i.test(name)) await farmer.pickDay(field.getByRole('button').first(), value);
        else if (name === 'motherId')
          await field.getByRole('combobox').selectOption({ label: value });
        else if (await field.getByRole('textbox').count())
          await field.getByRole('textbox').fill(value);
        else
          await field.getByRole('radio', { name: t(`farm.words.${value}`), exact: true }).click();
      }
    },

    async submit(values = {}) {
      await farmer.fill(values);
      await phone.tap(t('common.save'));
    },

    async save(values) {
      await farmer.submit(values);
      await expect(phone.button(t('common.save'))).toBeHidden();
    },

    begin: (table) =>
      phone
        .button(t(`farm.${table}.addFirst`))
        .or(phone.button(t(`farm.${table}.add`)))
        .click(),

    async add(table, values) {
      await farmer.begin(table);
      await farmer.save(values);
    },

    /** From the Crops tab, to the screen of a new cycle on a new plot. */
    async plant(cycle = { crop: 'rice' }, name = 'Bas-fond') {
      await farmer.add('plots', { name, areaHa: '0,5' });
      await farmer.card(name).click();
      await farmer.add('cycles', cycle);
      await visible(phone.page.getByTestId('farm-cycle')).click();
    },

    async remove() {
      await phone.tap(t('common.delete'));
      await farmer.answer('common.delete');
      await expect(dialog()).toBeHidden();
    },

    async filter(nameKey, optionKey) {
      await farmer.card(`${t(nameKey)} :`).click();
      await dialog()
        .getByRole('radio', { name: t(optionKey), exact: true })
        .click();
    },

    /** From Home. */
    async openSetting(route) {
      await phone.tap(t('home.settings'));
      await phone.page.getByTestId(`settings-${route}`).click();
    },

    /** Gives the text of the file. */
    async exportBackup() {
      const download = phone.page.waitForEvent('download');
      await phone.tap(t('backup.save'));
      return readFile(await (await download).path(), 'utf8');
    },

    async pickBackup(text) {
      const chooser = phone.page.waitForEvent('filechooser');
      await phone.tap(t('backup.pick'));
      await (
        await chooser
      ).setFiles({ name: 'copie.json', mimeType: 'text/plain', buffer: Buffer.from(text) });
    },

    /** From Home, and back to it. */
    async restore(text) {
      await farmer.openSetting('Backup');
      await farmer.pickBackup(text);
      await farmer.answer('backup.replace');
      await phone.tap(t('trouble.goHome'));
    },

    /** Leaves the app as Android does, and waits for an automatic copy that holds a sheep's sale. */
    async leave() {
      await phone.page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await expect.poll(readCopies).toContain('sheep_sale');
    },

    /** Loses a stored row of a field such as `farm/sheep`, and relaunches. */
    async loseRow(path, faults) {
      const keys = await askTable('nuku-storage', 'getAllKeys');
      for (const key of keys.filter((each) => each.startsWith(`nuku/row/${path}/`)))
        await askTable('nuku-storage', 'delete', key);
      await phone.open(faults);
    },

    async loseDatabase() {
      await farmer.leave();
      await askTable('nuku-storage', 'clear');
      await phone.start({ language: phone.language });
    },
  };

  const askTable = (...args) =>
    phone.page.evaluate(async ([name, method, key]) => {
      const outcome = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await outcome(indexedDB.open(name));
      const rows = database.transaction('rows', 'readwrite').objectStore('rows');
      const answer = await outcome(rows[method](key));
      return answer instanceof Blob ? answer.text() : answer;
    }, args);

  async function readCopies() {
    const keys = await askTable('nuku-files', 'getAllKeys');
    const texts = await Promise.all(
      keys.filter((key) => /copies\/\d/.test(key)).map((key) => askTable('nuku-files', 'get', key)),
    );
    return texts.join();
  }

  return farmer;
}
