/** All that decides how a track sounds. It is in each track's hash: a change makes all stale. */
export const SOUND = {
  sampleRate: 16000,
  picoSpeed: 90,
  trimBelow: 0.02,
  marginSeconds: 0.05,
  takeLevel: 0.1,
  leadSeconds: 0.2,
  gapSeconds: 0.6,
  // A phone's speaker has no bass, so the energy goes where it can be heard outdoors.
  speakerFilter:
    'highpass=f=150,equalizer=f=2500:t=o:w=1.5:g=5,acompressor=threshold=0.063:ratio=3:attack=5:release=80',
  loudness: -15,
  limiter: 'alimiter=limit=0.84:level=false',
  opus: '-c:a libopus -b:a 12k -application voip -frame_duration 40',
};

/** The rendition for iOS, made from the committed Opus. */
export const AAC_ENCODING = '-ar 16000 -c:a aac -b:a 32k -cutoff 7000 -movflags +faststart';
