import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer } from 'expo-video';
import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createPlayback } from '../services/playback';
import { createTimeline } from '../utils/timeline';
import { useFileUri } from './fileUri';
import { useLoaded } from './loaded';
import { useServices } from './services';

function leaveMusicPlaying(player) {
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
}

/** A finished session's clip. `status` is 'none', 'unavailable', 'opening' or 'ready'. */
export function useClip({ videoPath, frameCount }) {
  const uri = useFileUri(videoPath);
  const player = useVideoPlayer(uri ?? null, leaveMusicPlaying);
  const playback = useMemo(() => createPlayback(player, frameCount), [player, frameCount]);
  const failed = useStore(playback.state, (s) => s.failed);
  const focused = useIsFocused();

  // A layout effect ends before expo-video releases the player, after which any call throws.
  useLayoutEffect(() => playback.follow(), [playback]);
  useEffect(() => {
    if (!focused) playback.pause();
  }, [focused, playback]);

  let status = uri ? 'ready' : 'opening';
  if (uri === null || failed) status = frameCount === 0 ? 'none' : 'unavailable';
  return { status, player, playback };
}

/** A finished session's gaps and timeline, both undefined until they have been read. */
export function useTimeline(session) {
  const { repository } = useServices();
  const load = useCallback(async () => {
    const [gaps, anchors] = await Promise.all([
      repository.getGaps(session.id),
      repository.getAnchors(session.id),
    ]);
    return { gaps, timeline: createTimeline(session, gaps, anchors) };
  }, [repository, session]);
  return useLoaded(load) ?? {};
}
