import { packPath } from '../packs/packFiles.js';
import { selectLanguage } from '../settings/settingsSlice.js';

let builtInFiles = {};

/** The first aid lesson and the spoken prompts, which ship inside the app. */
export const readBuiltIn = () => async (dispatch, getState) => {
  const { BUILTIN, BUILTIN_FILES } = await import('../../../assets/builtin/index.js');
  builtInFiles = BUILTIN_FILES;
  return BUILTIN[selectLanguage(getState())];
};

/** The source that a player or an image takes for a file of a pack, or of the app itself. */
export const locateFile =
  (name) =>
  async (dispatch, getState, { files }) =>
    name && (builtInFiles[name] ?? { uri: await files.uri(packPath(name)) });
