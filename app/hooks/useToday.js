import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../utils/dates';

const CHECK_INTERVAL_MS = 60_000;

/** Returns today's calendar date, and renders again when it changes. */
export function useToday() {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
