import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {markAt} from '../../../../domain/fleet/inspectionDraft';
import {MAX_DAMAGE_MARKS, type DamageMark, type Spot} from '../../../../domain/fleet/inspections';
import {
  Button,
  Icon,
  numbered,
  PinRow,
  Section,
  Stack,
  Text,
  VanDiagram,
} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';
import type {KnownVan} from '../../../hooks/fleet/useVan';
import {useFormat} from '../../../hooks/useFormat';
import type {InspectionEditor} from '../hooks/useInspectionEditor';
import DamageSheet from './DamageSheet';

interface Props {
  editor: InspectionEditor;
  van: KnownVan | null;
  cameraDenied: boolean;
}

const DamageSection = ({editor: {draft, edit}, van, cameraDenied}: Props): ReactNode => {
  const {t} = useTranslation('inspection');
  const {toast} = useFeedback();
  const format = useFormat();
  const [openIndex, setOpenIndex] = useState(-1);
  const known = numbered(van?.knownDamage ?? []).map(pin => ({...pin, known: true}));
  const marks = numbered(draft.damageMarks, known.length + 1);
  const pins = [...known, ...marks];
  const open = marks[openIndex];

  function add(spot: Spot): void {
    if (marks.length >= MAX_DAMAGE_MARKS)
      return toast(t('damage.tooMany', {max: MAX_DAMAGE_MARKS}), 'danger');
    edit(({damageMarks}) => ({damageMarks: [...damageMarks, {...spot, note: '', photoId: null}]}));
    setOpenIndex(marks.length);
  }

  function openOrAdd(spot: Spot): void {
    const index = markAt(marks, spot);
    if (index < 0) add(spot);
    else setOpenIndex(index);
  }

  const changeOpen = (change: Partial<DamageMark>): void =>
    edit(({damageMarks}) => ({
      damageMarks: damageMarks.map((mark, at) => (at === openIndex ? {...mark, ...change} : mark)),
    }));

  function removeOpen(): void {
    edit(({damageMarks}) => ({damageMarks: damageMarks.filter((_, at) => at !== openIndex)}));
    setOpenIndex(-1);
  }

  return (
    <Section title={t('damage.title')}>
      <Text variant="secondary">
        {t(van && !van.knownDamage ? 'damage.hintUnknown' : 'damage.hint')}
      </Text>
      <VanDiagram pins={pins} onTap={openOrAdd}>
        {side => (
          <Stack gap={0}>
            {known
              .filter(pin => pin.side === side)
              .map(pin => (
                <PinRow
                  key={pin.id}
                  pin={pin}
                  subtitle={t('damage.knownSince', {when: format.moment(pin.reportedAt)})}
                />
              ))}
            {marks.map((pin, index) => (
              <PinRow
                key={pin.number}
                pin={pin}
                subtitle={t('damage.newOn', {side: t(`sides.${pin.side}`)})}
                trailing={pin.photoId ? <Icon name="camera" color="secondary" /> : null}
                onPress={() => setOpenIndex(index)}
              />
            ))}
            <Button
              look="link"
              icon="add-circle-outline"
              label={t('damage.add')}
              onPress={() => add({side, x: 0.5, y: 0.5})}
            />
          </Stack>
        )}
      </VanDiagram>
      {open && (
        <DamageSheet
          mark={open}
          pins={pins}
          cameraDenied={cameraDenied}
          onChange={changeOpen}
          onRemove={removeOpen}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </Section>
  );
};

export default DamageSection;
