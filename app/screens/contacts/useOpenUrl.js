import { useServices } from '../../hooks/useServices';

/** Returns `openUrl(url)`, which rejects with a message for the user. */
export function useOpenUrl() {
  const { linking } = useServices();
  return (url) =>
    linking.openUrl(url).catch((cause) => {
      throw new Error('No app on this phone can open that.', { cause });
    });
}
