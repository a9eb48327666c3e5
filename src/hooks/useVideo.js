import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useRef, useState } from 'react';

/** A player that starts once its file has loaded. `state` is playing, paused or ended. */
export function useVideo(source, onTrouble) {
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStarted = useRef(false);
  const [state, setState] = useState('paused');

  useEventListener(player, 'playToEnd', () => setState('ended'));
  // At the end the two events come in either order, by platform.
  useEventListener(player, 'playingChange', ({ isPlaying }) =>
    setState((before) => (isPlaying ? 'playing' : before === 'ended' ? before : 'paused')),
  );

  useEffect(() => {
    // The player's own status, because a local file can load before the listener is attached.
    if (player.status === 'error') onTrouble('damaged');
    if (player.status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  }, [player, status, onTrouble]);

  function toggle() {
    if (state === 'playing') return player.pause();
    if (state === 'ended') player.replay();
    return player.play();
  }

  return { player, state, toggle };
}
