import {SimpleGrid, Text, UnstyledButton} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OUTCOMES, type Outcome, type Tally} from '../../../../domain/imports/plan';
import type {Tone} from '../../../../src/constant/colors';

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  new: 'success',
  changed: 'accent',
  unchanged: 'neutral',
  skipped: 'caution',
};

interface Props {
  tally: Tally;
  chosen: Outcome | null;
  onChoose(outcome: Outcome | null): void;
}

/** The counts of a preview. Each one filters the table below. */
const OutcomeTiles = ({tally, chosen, onChoose}: Props): ReactNode => {
  const {t, i18n} = useTranslation('imports');
  return (
    <SimpleGrid cols={{base: 2, sm: 4}} spacing="sm">
      {OUTCOMES.map(outcome => {
        const [count, tone, isChosen] = [
          tally[outcome],
          OUTCOME_TONES[outcome],
          outcome === chosen,
        ];
        const isQuiet = count === 0 || (chosen !== null && !isChosen);
        const edge = isQuiet ? 'divider' : `${tone}Tint`;
        return (
          <UnstyledButton
            key={outcome}
            aria-pressed={isChosen}
            disabled={count === 0}
            onClick={() => onChoose(isChosen ? null : outcome)}
            px="md"
            py="xs"
            bdrs="md"
            bd={`1px solid var(--${isChosen ? tone : edge})`}
            bg={isQuiet ? undefined : `var(--${tone}Tint)`}
            c={isQuiet ? 'dimmed' : tone}
            style={count === 0 ? {cursor: 'default'} : undefined}>
            <Text span display={{base: 'block', xs: 'inline'}} fz={22} fw={800} mr={4}>
              {count.toLocaleString(i18n.language)}
            </Text>{' '}
            <Text span size="sm" fw={600}>
              {t(`outcomes.${outcome}`)}
            </Text>
          </UnstyledButton>
        );
      })}
    </SimpleGrid>
  );
};

export default OutcomeTiles;
