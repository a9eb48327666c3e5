import { members } from '../../backend/config/database.js';
import { setRole, tidyCode, toMember } from '../../backend/models/members.js';
import { listAtMost, printable } from './listing.js';

const describeMember = ({ code, role, id, displayName }) =>
  `${code}  ${role.padEnd(8)}  ${id}  ${printable(displayName)}`;

const list =
  (query) =>
  ({ limit }) =>
    listAtMost(limit, query, (snapshot) => describeMember(toMember(snapshot)));

async function findOne(codeOrId) {
  const { docs } = await members.where('code', '==', tidyCode(codeOrId)).get();
  if (docs.length > 1) {
    const choices = docs.map(toMember).map(describeMember).join('\n');
    throw new Error(`Several members have this code. Give the account id instead.\n${choices}`);
  }
  const found = docs[0] ?? (/^[\w-]+$/.test(codeOrId) && (await members.doc(codeOrId).get()));
  if (!found.exists) throw new Error(`No member has the code "${printable(codeOrId)}".`);
  return toMember(found);
}

const giveRole =
  (role) =>
  async ({ target }) => {
    const member = await findOne(target);
    await setRole(member.id, role);
    return describeMember({ ...member, role });
  };

export const memberCommands = {
  members: list(members.orderBy('joinedAt', 'desc')),
  advisors: list(members.where('role', '==', 'advisor')),
  grant: giveRole('advisor'),
  revoke: giveRole('producer'),
};
