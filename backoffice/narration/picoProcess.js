// A child process that speaks each text it is sent through SVOX Pico's C API. It is not a worker
// thread, because Node 20 can crash when threads that run this engine are ended.
import fs from 'node:fs';
import loadPico from '@echogarden/svoxpico-wasm';
import { SOUND } from './sound.js';

const MEMORY_BYTES = 5_000_000;
const CHUNK_BYTES = 1024;
const STEP_BUSY = 201;

const pico = await loadPico();

function call(name, ...args) {
  const status = pico[`_pico_${name}`](...args);
  if (status < 0) throw new Error(`pico_${name} gave the status ${status}.`);
  return status;
}

function toCString(text) {
  const bytes = Buffer.from(`${text}\0`);
  const address = pico._malloc(bytes.length);
  pico.HEAPU8.set(bytes, address);
  return { address, length: bytes.length };
}

const [result, dataType, chunk] = [4, 4, CHUNK_BYTES].map((size) => pico._malloc(size));

function startEngine(files) {
  call('initialize', pico._malloc(MEMORY_BYTES), MEMORY_BYTES, result);
  const system = pico.getValue(result, 'i32');
  const voice = toCString('voice').address;
  call('createVoiceDefinition', system, voice);
  files.forEach((file, index) => {
    pico.FS.writeFile(`${index}.bin`, fs.readFileSync(file));
    call('loadResource', system, toCString(`${index}.bin`).address, result);
    call('getResourceName', system, pico.getValue(result, 'i32'), chunk);
    call('addResourceToVoiceDefinition', system, voice, chunk);
  });
  call('newEngine', system, voice, result);
  return pico.getValue(result, 'i32');
}

function drain(engine, samples) {
  let status;
  do {
    status = call('getData', engine, chunk, CHUNK_BYTES, result, dataType);
    const count = pico.getValue(result, 'i16') / 2;
    for (let i = 0; i < count; i += 1) samples.push(pico.HEAP16[chunk / 2 + i] / 32768);
  } while (status === STEP_BUSY);
}

function speak(engine, text) {
  // Pico reads angle brackets as markup, and a stray one can crash it.
  const plain = text.replace(/[<>\0]/g, ' ');
  const { address, length } = toCString(`<speed level="${SOUND.picoSpeed}">${plain}</speed>`);
  const samples = [];
  for (let sent = 0; sent < length;) {
    call('putTextUtf8', engine, address + sent, Math.min(length - sent, CHUNK_BYTES), result);
    sent += pico.getValue(result, 'i16');
    drain(engine, samples);
  }
  pico._free(address);
  return Float32Array.from(samples);
}

const engine = startEngine(process.argv.slice(2));
process.on('message', (text) => process.send(speak(engine, text)));
