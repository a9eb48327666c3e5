let stagedUrl;

const toUrl = (text) => URL.createObjectURL(new Blob([text], { type: 'application/json' }));
const create = (tag, props) => Object.assign(document.createElement(tag), props);

const chooseFile = () =>
  new Promise((resolve) => {
    const settle = ({ target }) => resolve(target.files[0]);
    create('input', { type: 'file', onchange: settle, oncancel: settle }).click();
  });

/** A backup is saved as a download, and picked with the browser's file chooser. */
export const backupFileStandIn = {
  shouldKeepCopy: true,
  async saveToFolder(name, text) {
    create('a', { href: toUrl(text), download: name }).click();
    return true;
  },
  stage: async (name, text) => (stagedUrl = toUrl(text)),
  clearStaged: async () => URL.revokeObjectURL(stagedUrl),
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return null;
    return file.size > maxBytes ? { isTooLarge: true } : { text: await file.text() };
  },
};
