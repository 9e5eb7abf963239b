import type {Phone} from '../e2e/support/phone';
import type {Wording} from '../e2e/support/wording';

/** A stop that wants to see the notice opens the app at this address. */
export const WITH_NOTICE = '/app?notice';

function tapWheneverShown({label, unlessAt}: {label: string; unlessAt: string}) {
  if (location.href.endsWith(unlessAt)) return;
  const tap = () =>
    document.querySelector<HTMLElement>(`[aria-modal] [aria-label="${label}"]`)?.click();
  new MutationObserver(tap).observe(document, {childList: true, subtree: true});
  tap();
}

/** Answers Later from inside the page, the moment the notice shows, now and after every reload. */
export async function putOffDocumentNotice(page: Phone, t: Wording) {
  const later = {label: t('documents:notice.later'), unlessAt: WITH_NOTICE};
  await page.addInitScript(tapWheneverShown, later);
  await page.evaluate(tapWheneverShown, later);
}
