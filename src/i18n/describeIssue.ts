import type {TFunction} from 'i18next';
import type {z} from 'zod';

/** A form's wording for what a schema found wrong. */
export function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined)
    return t('form.required');
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'form.tooLong' : 'form.tooLarge', {
      max: Number(issue.maximum),
    });
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return t('form.chooseOne');
    return t(issue.origin === 'string' ? 'form.tooShort' : 'form.tooSmall', {
      min: Number(issue.minimum),
    });
  }
  return t(
    issue.code === 'invalid_format' && issue.format === 'email' ? 'form.email' : 'form.invalid',
  );
}
