import type {Receipt, SubjectType} from '../../../domain/receipts/records';
import {receiptsFor} from '../../../domain/receipts/rollCall';
import type {Loadable} from '../../lib/loadable';
import {useList} from './useList';

/** Everyone's receipts for one subject. */
export const useReceiptsFor = (type: SubjectType, subjectId: string): Loadable<Receipt[]> =>
  useList({...receiptsFor(type, subjectId), byChange: true});
