import { parseArgs } from 'node:util';

const LISTS = ['members', 'advisors', 'reports', 'hidden'];
const CHANGES = ['grant', 'revoke', 'hide', 'restore'];

const USAGE = `Usage: npm run forum -- COMMAND
  members | advisors [--limit N]   list members, or advisors only
  grant CODE | revoke CODE         give or take the advisor role
  reports | hidden [--limit N]     list reported or hidden posts
  hide POST | restore POST         settle a post's reports
GOOGLE_CLOUD_PROJECT names the Firebase project. See docs/forum.md.`;

async function run() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { limit: { type: 'string', default: '100' }, help: { type: 'boolean' } },
  });
  if (values.help) return USAGE;
  const [name, ...words] = positionals;
  const target = words.join(' ').trim();
  if (!(target ? CHANGES : LISTS).includes(name)) throw new Error(USAGE);
  if (!/^[1-9]\d{0,5}$/.test(values.limit)) throw new Error('--limit takes 1 to 999999.');
  if (!process.env.GOOGLE_CLOUD_PROJECT) {
    throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project.');
  }
  const { memberCommands } = await import('../forum/memberCommands.js');
  const { postCommands } = await import('../forum/postCommands.js');
  return { ...memberCommands, ...postCommands }[name]({ target, limit: Number(values.limit) });
}

try {
  console.log(await run());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
