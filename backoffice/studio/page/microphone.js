// The browser's own clean-up is made for calls: it pumps the level and hides clipping.
const RAW_VOICE = {
  channelCount: 1,
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};
const KEY_NOISE_MS = 250;
const METER_MS = 50;
const SHORTEST_TAKE_MS = 300;

async function openInput() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: RAW_VOICE }).catch((error) => {
    throw new Error(
      error.name === 'NotAllowedError'
        ? 'Le micro est bloqué. Autorisez-le à gauche de l’adresse de la page, puis recommencez.'
        : 'Aucun micro ne répond. Branchez-en un, puis recommencez.',
    );
  });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  const source = context.createMediaStreamSource(stream);
  source.connect(analyser);
  return { stream, context, source, analyser };
}

function readPeak(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

let input;

/**
 * Starts a take, and calls `onLevel(peak, seconds)` while it lasts. Gives `stop()`, which resolves
 * to the audio, or to null when the take is too short to hold a word.
 */
export async function startTake(onLevel) {
  if (!input?.stream.active) {
    const lost = input;
    input = await openInput();
    lost?.context.close();
  }
  await new Promise((resolve) => setTimeout(resolve, KEY_NOISE_MS));

  const recorder = new MediaRecorder(input.stream, { audioBitsPerSecond: 128000 });
  const audio = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();
  const startedAt = performance.now();
  const elapsed = () => performance.now() - startedAt;
  const meter = setInterval(() => onLevel(readPeak(input.analyser), elapsed() / 1000), METER_MS);

  return async function stop() {
    clearInterval(meter);
    recorder.stop();
    return elapsed() < SHORTEST_TAKE_MS ? null : audio;
  };
}
