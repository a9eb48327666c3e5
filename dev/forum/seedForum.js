import { EMULATOR_ENV } from './emulatorSettings.js';
import { SAMPLE_ADVISOR } from './sampleAdvisor.js';

const TOPICS = [
  {
    category: 'finance',
    title: 'Comment savoir si mon champ a rapporté ?',
    body: 'J’ai vendu ma récolte en plusieurs fois et je ne sais plus ce que j’ai gagné.',
    answer: 'Notez chaque vente et chaque dépense dans Ma ferme. La différence est votre gain.',
  },
  {
    category: 'livestock',
    title: 'Ma brebis tousse depuis trois jours',
    body: 'Elle mange moins que les autres. Faut-il la mettre à part ?',
  },
  {
    category: 'crops',
    title: 'Taches brunes sur les cabosses de cacao',
    body: 'Depuis les pluies, des cabosses deviennent brunes. Que faire ?',
    answer: 'Retirez les cabosses malades chaque semaine, et montrez-en une à votre conseiller.',
  },
];

/** Fills the running emulators with a few topics. Gives a line on how to sign in as an advisor. */
export async function seedForum() {
  // firebase-admin reads these as it loads.
  Object.assign(process.env, EMULATOR_ENV);
  const { enrolMember, findMember, setRole } = await import('../../backend/models/members.js');
  const { addReply, addTopic } = await import('../../backend/models/posting.js');

  async function enrol({ uid, displayName }, role) {
    await enrolMember(uid, displayName);
    await setRole(uid, role);
    return findMember(uid);
  }

  const advisor = await enrol(SAMPLE_ADVISOR, 'advisor');
  const asker = await enrol({ uid: 'sample-producer', displayName: 'Producteur test' }, 'producer');
  for (const { answer, ...question } of TOPICS) {
    const clientId = question.category;
    const { topic } = await addTopic(asker, { ...question, clientId });
    if (answer) await addReply(advisor, { topicId: topic.id, body: answer, clientId });
  }
  return `To be an advisor on the forum, sign in with the name "${SAMPLE_ADVISOR.displayName}".`;
}
