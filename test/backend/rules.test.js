import './support/useEmulators.js';
import { readFileSync } from 'node:fs';
import { after, beforeEach, test } from 'node:test';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteField, setLogLevel } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/forum/emulatorSettings.js';

const CLOSED = ['topics', 'posts', 'photoParts', 'usage', 'unknown', 'members/owner/private'];

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: { rules: readFileSync('backend/config/firestore.rules', 'utf8') },
});
const clients = {
  owner: environment.authenticatedContext('owner').firestore(),
  stranger: environment.authenticatedContext('stranger', { role: 'advisor' }).firestore(),
  'signed-out visitor': environment.unauthenticatedContext().firestore(),
};
const own = clients.owner.doc('members/owner');
const unmade = clients.stranger.doc('members/stranger');

beforeEach(async () => {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const server = context.firestore();
    await server.doc('members/owner').set({ displayName: 'Avant', role: 'producer', code: 'A' });
    for (const name of CLOSED) await server.doc(`${name}/owner`).set({ authorId: 'owner' });
  });
});

after(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

test('an owner reads their record, and creates or changes its name', async () => {
  await assertSucceeds(own.get());
  await assertSucceeds(own.update({ displayName: 'Ɖe' }));
  await assertSucceeds(unmade.set({ displayName: 'ɛ'.repeat(40) }));
});

test('an owner cannot set, change or drop their role or any other field', async () => {
  await assertFails(own.update({ role: 'advisor' }));
  await assertFails(own.update({ displayName: 'Après', role: 'advisor' }));
  await assertFails(own.update({ role: deleteField() }));
  await assertFails(own.update({ code: 'B' }));
  await assertFails(own.update({ isPaid: true }));
  await assertFails(own.set({ displayName: 'Après' }));
  await assertFails(own.delete());
  await assertFails(unmade.set({ displayName: 'Nouveau', role: 'advisor' }));
});

test('a name is text of 2 to 40 characters', async () => {
  for (const displayName of ['a', '   ', 'a'.repeat(41), 42, null, deleteField()]) {
    await assertFails(own.update({ displayName }));
  }
});

for (const [who, client] of Object.entries(clients)) {
  for (const name of who === 'owner' ? CLOSED : ['members', ...CLOSED]) {
    test(`${name} is closed to the ${who}`, async () => {
      const existing = client.doc(`${name}/owner`);
      await assertFails(existing.get());
      await assertFails(client.collection(name).where('authorId', '==', 'owner').get());
      await assertFails(client.doc(`${name}/new`).set({ displayName: 'Nouveau' }));
      await assertFails(existing.update({ displayName: 'Après' }));
      await assertFails(existing.delete());
    });
  }

  test(`the ${who} cannot list members`, () => assertFails(client.collection('members').get()));
}
