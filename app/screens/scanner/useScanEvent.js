import { getScanEvent } from '../../contacts/scanEvent';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';

export function useScanEvent() {
  const scanEvent = useAppStore((state) => state.settings.scanEvent);
  const captures = useAppStore((state) => state.captures);
  return getScanEvent({ scanEvent, captures }, useToday());
}
