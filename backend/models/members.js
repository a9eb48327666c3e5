import { createHash } from 'node:crypto';
import { members } from '../config/database.js';

// Crockford's base 32, which has no letter that reads as a digit.
const CODE_SIGNS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A member code as it is stored, however it was typed. */
export const tidyCode = (typed) =>
  typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/^.{4}/, '$&-');

export const toMember = (snapshot) => ({
  id: snapshot.id,
  displayName: snapshot.get('displayName'),
  role: snapshot.get('role') ?? 'producer',
  code: snapshot.get('code'),
});

export const findMember = async (uid) => toMember(await members.doc(uid).get());

/** Stores a new member and gives their code. */
export async function enrolMember(uid, displayName) {
  const digest = createHash('sha256').update(uid).digest().subarray(0, 8);
  const code = tidyCode([...digest].map((byte) => CODE_SIGNS[byte % 32]).join(''));
  await members.doc(uid).set({ displayName, code, joinedAt: new Date() }, { merge: true });
  return code;
}

export const setRole = (uid, role) => members.doc(uid).update({ role });
