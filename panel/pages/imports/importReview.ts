import type {ComponentType} from 'react';
import type {IconType} from 'react-icons';
import type {Need} from '../../../domain/access/permissions';
import type {Reading, SourceFile} from '../../../domain/imports/fileKind';
import type {WordingKey} from '../../../src/i18n/resources';

export interface ReviewProps<Row = unknown, Details = unknown> {
  file: SourceFile;
  reading: Reading<Row, Details>;
}

/** How one kind of file is shown before it is imported. `Review` ends with a `ConfirmImport`. */
export interface ImportReview<Row = unknown, Details = unknown> {
  title: WordingKey<'titles'>;
  Icon: IconType;
  needs: Need;
  Review: ComponentType<ReviewProps<Row, Details>>;
}

/** The key of the review that is offered a file of no known kind, with a reading of no rows. */
export const UNRECOGNIZED = 'unrecognized';

/** A review is registered under its kind's name, which is what ties it to that kind's rows. */
export const defineReview = <Row, Details>(review: ImportReview<Row, Details>): ImportReview =>
  review as unknown as ImportReview;

export interface ImportOutcome {
  message: string;
  /** The page where the work goes on. */
  next?: {label: string; to: string};
}

export type ShowProgress = (done: number, total: number) => void;
export type RunImport = (showProgress: ShowProgress) => Promise<ImportOutcome>;
