import {Refusal} from '../domain/core/refusal';
import {createI18n, word} from '../src/i18n/createI18n';

export const i18n = createI18n('en');

/** Prints a command's result, or else the cause of its failure without a stack, and exits 1. */
export function printOutcome(outcome: Promise<string>): void {
  outcome.then(console.log, (error: Error) => {
    console.error(error instanceof Refusal ? word(i18n, error.key, error.params) : error.message);
    process.exitCode = 1;
  });
}
