import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DamageTrace} from '../../../../domain/fleet/callables';
import {Avatar, Group, Photo, Row, Section, SidePhoto, Stack, Text} from '../../../Components';
import {useFindingText} from '../../../hooks/fleet/useFindingText';
import {useFormat} from '../../../hooks/useFormat';

interface Props {
  trace: DamageTrace;
  closeUpId: string | null;
}

const DamageEvidence = ({trace, closeUpId}: Props): ReactNode => {
  const {t} = useTranslation(['fleet', 'inspection']);
  const format = useFormat();
  const text = useFindingText();
  return (
    <>
      <Stack row gap={10} align="flex-start">
        {(['before', 'found'] as const).map(moment => {
          const sighting = trace[moment];
          const label = t(`trace.${moment}`);
          return (
            <Stack key={moment} grow gap={4}>
              <SidePhoto id={sighting?.photoId} label={label} />
              <Text variant="label">{label}</Text>
              {sighting && (
                <Text variant="caption">{`${format.moment(sighting.at)}\n${sighting.name}`}</Text>
              )}
            </Stack>
          );
        })}
      </Stack>
      <Section title={t(trace.before ? 'trace.between' : 'trace.weekBefore')}>
        {trace.custody.length === 0 && <Text color="secondary">{t('trace.nobody')}</Text>}
        <Group>
          {trace.custody.map(entry => (
            <Row
              key={entry.id}
              leading={<Avatar name={entry.name} />}
              title={entry.name}
              subtitle={`${format.day(entry.date)} · ${text.custody(entry)}`}
            />
          ))}
        </Group>
      </Section>
      {closeUpId ? (
        <Section title={t('inspection:damage.closeUp')}>
          <Photo id={closeUpId} label={t('inspection:damage.closeUp')} style={styles.closeUp} />
        </Section>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({closeUp: {aspectRatio: 4 / 3}});

export default DamageEvidence;
