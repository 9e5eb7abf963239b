import {requiredContext} from '../../../../src/context/requiredContext';
import type {ImportOutcome} from '../importReview';

/** Imports one file as it is set up on screen, and tells whether that worked. */
export type StartImport = () => Promise<boolean>;

/** What ties a file's import button to the page. */
interface FileControls {
  /** Lets "Import all" start this file, until null is offered. */
  offer(start: StartImport | null): void;
  finish(outcome: ImportOutcome): void;
}

export const [FileContext, useFileControls] = requiredContext<FileControls>('File');
