import { HttpsError } from 'firebase-functions/https';
import { number, object, string } from 'yup';
import { forumCall } from '../middleware/forumCall.js';
import { readPhoto } from '../middleware/readPhoto.js';
import { validate } from '../middleware/validate.js';
import { enrolMember, findMember } from '../models/members.js';
import { addReport } from '../models/moderation.js';
import { CURSOR_PATTERN } from '../models/paging.js';
import { addReply, addTopic, ID_PATTERN } from '../models/posting.js';
import { findThread, findTopics } from '../models/reading.js';
import { CATEGORIES, FILTERS, UPLOAD_SECONDS } from '../shared/forumLimits.js';
import { memberSchema, replySchema, searchSchema, topicSchema } from '../shared/forumSchemas.js';

const text = string().strict();
const id = text.required().matches(ID_PATTERN);
const clientId = text.required().matches(/^[\w-]{1,64}$/);
const revision = number().integer().min(0).max(Number.MAX_SAFE_INTEGER);
const cursor = text.matches(CURSOR_PATTERN);

function orNotFound(result) {
  if (!result) throw new HttpsError('not-found', 'It does not exist, or has been hidden.');
  return result;
}

/** The caller's record. Its owner can write its name directly, so the name is checked again. */
async function identify({ uid }) {
  const member = await findMember(uid);
  if (!member.code) throw new HttpsError('failed-precondition', 'Call joinForum first.');
  return { ...member, ...validate(memberSchema, member) };
}

export const joinForum = forumCall({ name: 'joinForum', schema: object() }, async (caller) => {
  await enrolMember(caller.uid, validate(memberSchema, { displayName: caller.name }).displayName);
  return identify(caller);
});

export const getMember = forumCall({ name: 'getMember', schema: object() }, identify);

export const listTopics = forumCall(
  {
    name: 'listTopics',
    schema: searchSchema.shape({
      category: text.oneOf(CATEGORIES),
      filter: text.oneOf(FILTERS),
      cursor,
    }),
  },
  ({ uid }, request) => findTopics(uid, request),
);

export const getTopic = forumCall(
  { name: 'getTopic', schema: object({ topicId: id, cursor }) },
  async ({ uid }, request) => orNotFound(await findThread(uid, request)),
);

export const createTopic = forumCall(
  {
    name: 'createTopic',
    schema: topicSchema.shape({ clientId, revision, photo: text.min(1) }),
    timeoutSeconds: UPLOAD_SECONDS,
    memory: '1GiB',
  },
  async (caller, { photo, ...topic }) =>
    addTopic(await identify(caller), { ...topic, photo: photo && (await readPhoto(photo)) }),
);

export const createPost = forumCall(
  { name: 'createPost', schema: replySchema.shape({ topicId: id, clientId, revision }) },
  async (caller, reply) => orNotFound(await addReply(await identify(caller), reply)),
);

export const reportPost = forumCall(
  { name: 'reportPost', schema: object({ postId: id }) },
  async (caller, { postId }) => orNotFound(await addReport(await identify(caller), postId)),
);
