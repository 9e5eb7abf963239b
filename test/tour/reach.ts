import type {Sample} from '../../dev/sample/sample';
import type {Phone} from '../e2e/support/phone';
import type {Wording} from '../e2e/support/wording';
import type {Stop} from './stop';

/** Goes from the first screen to a stop, and waits until it has loaded. */
export async function reach(stop: Stop, page: Phone, t: Wording, sample: Sample) {
  const fromWork = async (label: string) => {
    await page.openTab(t('tabs.Work'));
    await page.button(t(label)).click();
  };
  await stop.go?.({page, t, sample, fromWork});
  await page
    .getByRole('progressbar', {name: t('loading')})
    .first()
    .waitFor({state: 'detached'});
}
