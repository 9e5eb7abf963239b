import {useTranslation} from 'react-i18next';
import {dayAt} from '../../../domain/core/time';
import type {Receipt} from '../../../domain/receipts/records';
import {useCompany} from '../../context/CompanyContext';
import type {Pending} from '../../services/outbox/pending';
import {useFormat} from '../useFormat';

/** What a signed record states, alike for the signer and for the company. */
export function useRecordFacts(
  receipt: Receipt | Pending<Receipt>,
  signerName: string,
): {label: string; value: string}[] {
  const {t} = useTranslation('documents');
  const {org} = useCompany();
  const format = useFormat();
  const inFull = (at: number): string =>
    `${format.day(dayAt(at, org.timezone), 'withYear')}, ${format.time(at)}`;
  const unsent = 'recordSent' in receipt && !receipt.recordSent;
  return [
    {
      label: t(receipt.signatureId ? 'record.signedBy' : 'record.acknowledgedBy'),
      value: signerName,
    },
    {label: t('record.company'), value: org.name},
    {label: t('record.madeAt'), value: inFull(receipt.acknowledgedAt)},
    {label: t('record.receivedAt'), value: unsent ? t('record.notYet') : inFull(receipt.updatedAt)},
    // In groups, so that it wraps and can be compared by eye.
    {label: t('record.hash'), value: receipt.contentHash?.match(/.{8}/g)?.join(' ') ?? ''},
  ];
}
