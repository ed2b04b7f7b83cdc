import { useMemo } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { listBatchCards } from '../../../scanning/batch/batchCards';

export function useBatchCards() {
  const captures = useAppStore((state) => state.captures);
  return useMemo(() => listBatchCards(captures), [captures]);
}
