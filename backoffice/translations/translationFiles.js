import fs from 'node:fs';
import path from 'node:path';
import { Document } from 'yaml';
import { throwIfFaults } from '../content/faults.js';
import { choice, entries, group, text } from '../content/fields.js';
import { writeWhole } from '../content/files.js';
import { readYaml } from '../content/readYaml.js';
import { repairLookAlikes } from './letters.js';

export const STATUSES = ['draft', 'approved'];

const entrySchema = group({ fr: text(), text: text(), status: choice(STATUSES) });
const fileSchema = entries(entrySchema);

/** A unit's translations, as `readYaml` gives them, with `entries: Map<key, { fr, text, status }>`. */
export function readTranslations(contentDir, language, unitId) {
  const file = path.join(contentDir, 'translations', language, `${unitId}.yaml`);
  const source = readYaml(file, fileSchema);
  return {
    ...source,
    entries: new Map(Object.entries(source.data ?? {})),
    faults: fs.existsSync(file) ? source.faults : [],
  };
}

/**
 * Saves one `{ fr, text, status }` and returns it as stored, with look-alike letters repaired.
 * The rest of the file, comments included, is kept. A file with faults is never overwritten.
 */
export function saveTranslation(contentDir, language, unitId, key, entry) {
  const {
    file,
    faults,
    document = new Document(),
  } = readTranslations(contentDir, language, unitId);
  throwIfFaults(faults);
  const valid = entrySchema.validateSync(entry);
  const saved = { fr: valid.fr, text: repairLookAlikes(valid.text), status: valid.status };
  if (!document.has(key)) document.set(key, document.createNode({}));
  document.get(key).flow = false;
  for (const [field, value] of Object.entries(saved)) document.setIn([key, field], value);
  writeWhole(file, document.toString({ lineWidth: 0 }));
  return saved;
}
