import type {Phone} from '../e2e/support/phone';
import type {Wording} from '../e2e/support/wording';

export const putOffDocumentNotice: (page: Phone, t: Wording) => Promise<void> = async () =>
  undefined;
