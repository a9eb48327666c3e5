import { formatInstant, toDay } from '../../utils/dates.js';
import { mapValues, pickKeys } from '../../utils/lists.js';
import { isObject } from '../../utils/shapes.js';
import { countRecords } from '../farm/changes.js';
import { findInconsistency } from '../farm/integrity.js';
import { LIMITS } from '../farm/vocabulary.js';
import { listOwnerIds } from '../learn/learners.js';
import { BACKUP_SLICES } from './contents.js';
import { dropUnknownFields, isInstant, SLICE_SHAPES } from './shapes.js';

export const MAX_BACKUP_BYTES = 50e6;

const APP = 'nuku';
const FORMAT = 1;

export function nameBackup(now) {
  const time = formatInstant(now).slice(-5).replace(':', 'h');
  return `${APP}-${toDay(now)}-${time}m${String(now.getSeconds()).padStart(2, '0')}.json`;
}

const pickFields = (name, state) => pickKeys(state, Object.keys(SLICE_SHAPES[name]));

/** `versions` gives each slice's current version by name. */
export const writeBackup = (state, versions, now) =>
  JSON.stringify({
    app: APP,
    format: FORMAT,
    exportedAt: now.toISOString(),
    slices: mapValues(SLICE_SHAPES, (_, name) => ({
      version: versions[name],
      state: pickFields(name, state[name]),
    })),
  });

function findEnvelopeProblem(file, versions) {
  if (file?.app !== APP) return 'foreign';
  const parts = BACKUP_SLICES.map((name) => ({ ...file.slices?.[name], known: versions[name] }));
  if (file.format > FORMAT || parts.some(({ version, known }) => version > known)) return 'newer';
  const isWhole =
    file.format === FORMAT &&
    isInstant(file.exportedAt) &&
    parts.every(
      ({ version, state }) => Number.isInteger(version) && version > 0 && isObject(state),
    );
  return isWhole ? undefined : 'damaged';
}

function hasKnownLearners({ learners, progress, games }) {
  const owners = [learners.currentId, ...listOwnerIds(progress, games)];
  return owners.every((owner) => learners.all.some(({ id }) => id === owner));
}

function findContentProblem(slices) {
  const isWellFormed = BACKUP_SLICES.every((name) =>
    Object.entries(SLICE_SHAPES[name]).every(([field, check]) => check(slices[name][field])),
  );
  if (!isWellFormed) return 'badValue';
  if (countRecords(slices.farm) > LIMITS.records) return 'tooManyRecords';
  return hasKnownLearners(slices) ? findInconsistency(slices.farm) : 'orphan';
}

/**
 * Gives { exportedAt, slices } or { problem }. `upgrade(name, state, version)` brings an older slice
 * up to date. Nothing is compared with today, since the phone's clock may be wrong.
 */
export function readBackup(text, versions, upgrade) {
  try {
    // trim() also drops the byte order mark that Windows editors add.
    const file = JSON.parse(text.trim());
    const envelopeProblem = findEnvelopeProblem(file, versions);
    if (envelopeProblem) return { problem: envelopeProblem };
    const slices = mapValues(SLICE_SHAPES, (_, name) =>
      pickFields(name, upgrade(name, file.slices[name].state, file.slices[name].version)),
    );
    const problem = findContentProblem(slices);
    if (problem) return { problem };
    const farm = dropUnknownFields(slices.farm);
    return { exportedAt: file.exportedAt, slices: { ...slices, farm } };
  } catch {
    return { problem: !text.trim() || text.includes(`"${APP}"`) ? 'damaged' : 'foreign' };
  }
}
