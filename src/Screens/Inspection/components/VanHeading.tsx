import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Stack, Text, VanDrawing} from '../../../Components';
import type {KnownVan} from '../../../hooks/fleet/useVan';

const VanHeading = ({overline, van}: {overline: string; van: KnownVan | null}): ReactNode => {
  const {t} = useTranslation('inspection');
  const detail = van ? [van.plate, van.type].filter(Boolean).join(' · ') : t('van.pickOne');
  return (
    <Stack row gap={10}>
      <Stack grow gap={1}>
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text variant={van?.label ? 'title' : 'section'} role="heading" aria-level={2}>
          {van ? (van.label ?? t('van.assigned')) : t('van.none')}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Stack>
      <VanDrawing side="left" width="34%" />
    </Stack>
  );
};

export default VanHeading;
