import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { radarFramesQuery, radarTiles } from '../../api/weather';
import { useTiles } from './useTiles';

const FRAME_MS = 600;
const NO_FRAMES = [];

function useFrame(frame) {
  const tiles = useTiles(radarTiles(frame?.time), Boolean(frame?.available));
  return frame?.available === false ? { query: tiles.query, status: 'missing' } : tiles;
}

/**
 * Plays the live radar, or the frames `around` a time. It rests on the newest frame, or on the one
 * at that time, until the user picks another. `status` and `layer` are that frame's, from `useTiles`.
 */
export function useRadarLoop({ around, enabled = true } = {}) {
  const [chosenTime, setChosenTime] = useState(null);
  const [wantsPlay, setWantsPlay] = useState(false);

  const list = useQuery({ ...radarFramesQuery(around), enabled });
  const frames = (enabled && list.data?.frames) || NO_FRAMES;
  const wanted = chosenTime ?? around;
  const reached = frames.filter(({ time }) => !wanted || Date.parse(time) <= Date.parse(wanted));
  const index = Math.max(0, reached.length - 1);
  const nextFrame = frames[(index + 1) % frames.length];

  const current = useFrame(frames[index]);
  const hasFailed = Boolean(list.error) || current.status === 'failed';
  const isPlaying = enabled && wantsPlay && !hasFailed;
  const next = useFrame(isPlaying ? nextFrame : undefined);

  const canStep = isPlaying && current.status !== 'loading' && next.status !== 'loading';
  const nextTime = nextFrame?.time;
  useEffect(() => {
    if (!canStep) return undefined;
    const timer = setTimeout(setChosenTime, FRAME_MS, nextTime);
    return () => clearTimeout(timer);
  }, [canStep, nextTime]);

  const isAtLiveEnd = (at) => !around && at === frames.length - 1;

  return {
    frames,
    index,
    time: frames[index]?.time,
    status: hasFailed ? 'failed' : current.status,
    error: list.error ?? current.query.error,
    isFetching: list.isFetching || current.query.isFetching,
    isPlaying,
    /** It is playing, and held up by a frame that has not come. */
    isBuffering: isPlaying && !canStep,
    layer: list.error ? undefined : current.layer,
    nextLayer: frames.length > 1 ? next.layer : undefined,
    play: () => setWantsPlay(true),
    pause: () => setWantsPlay(false),
    seek(at) {
      setWantsPlay(false);
      setChosenTime(isAtLiveEnd(at) ? null : frames[at].time);
    },
    /** Back to where it rests. */
    reset() {
      setWantsPlay(false);
      setChosenTime(null);
    },
    refetch() {
      list.refetch();
      if (frames[index]?.available) current.query.refetch();
    },
  };
}
