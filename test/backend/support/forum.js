import './useEmulators.js';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { members } from '../../../backend/config/database.js';
import { setRole } from '../../../backend/models/members.js';
import * as functions from '../../../backend/routes/forumRoutes.js';
import { EMULATOR_ENV, PROJECT_ID } from '../../../dev/forum/emulatorSettings.js';

const CALLABLES = { ...functions };

export async function clearDatabase() {
  const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const url = `http://${EMULATOR_ENV.FIRESTORE_EMULATOR_HOST}/emulator/v1/${documents}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing Firestore answered ${response.status}.`);
}

export const aTopic = (fields) => ({
  clientId: randomUUID(),
  category: 'crops',
  title: 'Une question',
  body: 'Que faire ?',
  ...fields,
});

/**
 * A member who calls the functions in this process, on the Firestore emulator. The Functions
 * emulator would start a process for each call made at once; service.test.js goes through it.
 */
export async function newMember({ name = 'Membre test', role } = {}) {
  const auth = { uid: randomUUID(), token: { name } };
  const call = (functionName, data) => CALLABLES[functionName].run({ auth, data });
  const member = await call('joinForum');
  if (role) await setRole(auth.uid, role);
  return {
    ...member,
    call,
    ask: async (fields) => (await call('createTopic', aTopic(fields))).topic,
    reply: async (topicId, fields) =>
      (await call('createPost', { topicId, clientId: randomUUID(), body: 'Oui.', ...fields })).post,
    report: (postId) => call('reportPost', { postId }),
    read: (topicId, cursor) => call('getTopic', { topicId, cursor }),
    titles: async (search) => (await call('listTopics', search)).topics.map(({ title }) => title),
  };
}

export async function grantAdvisor(code) {
  const { docs } = await members.where('code', '==', code).get();
  await setRole(docs[0].id, 'advisor');
}

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, at) => make(at)));

export const anImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });

/** A JPEG, padded after its end to `sizeBytes`. */
export async function aPhoto(sizeBytes) {
  const jpeg = await anImage().jpeg().toBuffer();
  return Buffer.concat([
    jpeg,
    Buffer.alloc((sizeBytes ?? jpeg.length) - jpeg.length, 'abcdefghijk'),
  ]);
}
