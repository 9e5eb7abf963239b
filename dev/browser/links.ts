import type {Links} from '../../src/device/ports/links';

/** What the app last handed to another app: a maps link, a phone number, the settings. */
export const OPENED_LINK_KEY = 'openedLink';

export const browserLinks: Links = {
  open: async url => localStorage.setItem(OPENED_LINK_KEY, JSON.stringify(url)),
  /** `/app?link=…` stands for a tap on an app link. */
  onReceive(listener) {
    const timer = setTimeout(() => {
      const link = new URLSearchParams(window.location.search).get('link');
      if (!link) return;
      window.history.replaceState(null, '', window.location.pathname);
      listener(link);
    });
    return () => clearTimeout(timer);
  },
};
