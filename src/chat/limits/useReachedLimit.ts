import { useEffect, useState } from 'react';

import type { Mode, Usage } from '../../api';
import { useUsage } from '../../auth';

const COUNTDOWN_INTERVAL_MS = 60_000;

export interface ReachedLimit {
  kind: 'questions' | 'images';
  maxCount: number;
  plan: Usage['plan'];
  resetAt: Date;
  remainingMs: number;
  isOtherKindAvailable: boolean;
}

/** The daily limit that blocks `mode`, or null. It lifts at the reset time, also offline. */
export function useReachedLimit(mode: Mode): ReachedLimit | null {
  const { data: usage } = useUsage();
  const [tickCount, setTickCount] = useState(0);
  const limit = usage ? findReachedLimit(usage, mode, Date.now()) : null;
  const resetTime = limit?.resetAt.getTime();

  useEffect(() => {
    if (resetTime === undefined) {
      return;
    }
    const delayMs = Math.min(resetTime - Date.now(), COUNTDOWN_INTERVAL_MS);
    const timer = setTimeout(() => setTickCount(tickCount + 1), delayMs);
    return () => clearTimeout(timer);
  }, [resetTime, tickCount]);

  return limit;
}

function findReachedLimit(usage: Usage, mode: Mode, now: number): ReachedLimit | null {
  const questions = { usedCount: usage.questionsUsed, maxCount: usage.questionLimit };
  const images = { usedCount: usage.imagesUsed, maxCount: usage.imageLimit };
  const [current, other] = mode === 'image' ? [images, questions] : [questions, images];
  const resetAt = new Date(usage.resetAt);
  const remainingMs = resetAt.getTime() - now;
  if (current.usedCount < current.maxCount || remainingMs <= 0) {
    return null;
  }
  return {
    kind: mode === 'image' ? 'images' : 'questions',
    maxCount: current.maxCount,
    plan: usage.plan,
    resetAt,
    remainingMs,
    isOtherKindAvailable: other.usedCount < other.maxCount,
  };
}
