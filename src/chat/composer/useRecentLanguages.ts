import { useEffect, useState } from 'react';

import { useAccountStore } from '../../auth';

const STORAGE_KEY = 'recentTargetLanguages';
const MAX_RECENT_COUNT = 4;

/** The account's latest target languages, most recent first. */
export function useRecentLanguages() {
  const storage = useAccountStore();
  const [recentCodes, setRecentCodes] = useState<string[]>([]);

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .then(value => value && setRecentCodes(value.split(',')))
      .catch(warnOfFailure);
  }, [storage]);

  function addRecentCode(code: string) {
    const codes = [...new Set([code, ...recentCodes])].slice(0, MAX_RECENT_COUNT);
    setRecentCodes(codes);
    storage.setItem(STORAGE_KEY, codes.join(',')).catch(warnOfFailure);
  }

  return { recentCodes, addRecentCode };
}

function warnOfFailure(error: unknown) {
  console.warn(`Failed to access ${STORAGE_KEY}`, error);
}
