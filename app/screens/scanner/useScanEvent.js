import { getScanEvent } from '../../contacts/scanEvent';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';

export function useScanEvent() {
  return getScanEvent(
    useAppStore((state) => state.settings),
    useToday(),
  );
}
