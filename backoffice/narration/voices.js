import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { ContentError } from '../content/faults.js';
import { sha256 } from '../content/files.js';
import { LANGUAGES } from '../content/project.js';
import { decodeAudio } from './ffmpeg.js';
import { runProgram } from './runProgram.js';

const PICO_FILES = ['fr-FR_ta.bin', 'fr-FR_nk0_sg.bin'];

/** The editor's own command line runs in a shell. The text only ever goes to its input. */
const commandVoice = (command) => ({
  id: `command-${sha256(command).slice(0, 12)}`,
  isCommand: true,
  open: () => ({
    async speak(text) {
      const { output } = await runProgram(command, [], `${text}\n`, { shell: true });
      return decodeAudio(output).catch((error) => {
        throw new ContentError(`"${command}" must write a WAV to its output. ${error.message}`);
      });
    },
    close() {},
  }),
});

/** Each track gets a new engine, so that its bytes never depend on the tracks before it. */
function openPico(files) {
  const engine = fork(new URL('./picoProcess.js', import.meta.url), files, {
    serialization: 'advanced',
    execArgv: [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const stopped = once(engine, 'exit').then(() => []);
  return {
    async speak(text) {
      // A failed send means that the engine has stopped, which is reported below.
      engine.send(text, () => {});
      const [samples] = await Promise.race([once(engine, 'message'), stopped]);
      if (!samples) throw new ContentError('Pico stopped. Check the two files in NUKU_PICO_DIR.');
      return samples;
    },
    close: () => engine.kill(),
  };
}

function picoVoice(directory) {
  const files = PICO_FILES.map((name) => path.resolve(directory, name));
  const missing = files.find((file) => !fs.existsSync(file));
  if (missing) throw new ContentError(`NUKU_PICO_DIR is set, but there is no file ${missing}.`);
  return { id: 'pico', isCommand: false, open: () => openPico(files) };
}

/**
 * The synthetic voice of each language that has one: `{ id, isCommand, open() }`. An open voice
 * has `speak(text) -> samples`, for one text at a time, and `close()`.
 */
export function configureVoices(settings) {
  const voices = settings.NUKU_PICO_DIR ? { fr: picoVoice(settings.NUKU_PICO_DIR) } : {};
  for (const language of LANGUAGES) {
    const command = settings[`NUKU_VOICE_${language.toUpperCase()}`]?.trim();
    if (command) voices[language] = commandVoice(command);
  }
  return voices;
}
