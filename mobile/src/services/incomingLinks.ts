import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

export interface IncomingLinks {
  /** Reports the path of each capnora:// URL, starting with the one that launched the app. */
  subscribe: (onPath: (path: string) => void) => () => void;
}

const URL_PREFIX = 'capnora://';

export const nativeIncomingLinks: IncomingLinks = {
  subscribe(onPath) {
    function openUrl(url: string | null): void {
      if (!url?.startsWith(URL_PREFIX)) return;
      clearInitialURL();
      onPath(url.replace(URL_PREFIX, '/'));
    }

    const subscription = addEventListener('url', ({ url }) => openUrl(url));
    openUrl(getLinkingURL());
    return () => subscription.remove();
  },
};
