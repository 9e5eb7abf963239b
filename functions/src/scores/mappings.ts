import {hashOf} from '../../../domain/core/text';
import {rememberScorecardMapping} from '../../../domain/scores/callables';
import {scorecardMappings} from '../../../domain/scores/records';
import {handle} from '../core/handlers';

export const rememberMappingHandler = handle(rememberScorecardMapping, async ({change, input}) => {
  const id = `${change.orgId}_${hashOf(JSON.stringify(input)).slice(0, 16)}`;
  change.set(scorecardMappings, {id, columns: input});
});
