import {useTranslation} from 'react-i18next';
import type {DamageTrace} from '../../../domain/fleet/callables';
import type {Finding, Repair} from '../../../domain/fleet/findings';
import {useFormat} from '../useFormat';

interface FindingText {
  reported(finding: Finding): string;
  repaired(repair: Repair): string;
  /** Why someone counts as having had the van. */
  custody(entry: DamageTrace['custody'][number]): string;
}

export function useFindingText(): FindingText {
  const {t} = useTranslation('fleet');
  const {moment} = useFormat();
  return {
    reported: ({reporterName: name, reportedAt}) =>
      t('finding.reported', {name, when: moment(reportedAt)}),
    repaired: ({name, at}) => t('finding.repairedBy', {name, when: moment(at)}),
    custody: ({routeCode: code}) => (code ? t('trace.route', {code}) : t('trace.inspectedIt')),
  };
}
