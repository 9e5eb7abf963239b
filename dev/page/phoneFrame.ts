export const PHONE_FRAME = 'phone';

/** Quits the app and opens it again, by an app link if one is given. */
export function relaunchApp(link?: string): void {
  window.open(link ? `/app?link=${encodeURIComponent(link)}` : '/app', PHONE_FRAME);
}
