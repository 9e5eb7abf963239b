import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_INCIDENT_PHOTOS} from '../../../../domain/incidents/report';
import {Field, PhotoCamera} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';
import {usePhoneServices} from '../../../context/ServicesContext';
import {useAction} from '../../../hooks/useAction';
import PhotoGrid from './PhotoGrid';

const PhotosField = ({
  value,
  onChange,
}: {
  value: string[];
  onChange(ids: string[]): void;
}): ReactNode => {
  const {t} = useTranslation(['incidents', 'common']);
  const {localFiles} = usePhoneServices();
  const {confirm} = useFeedback();
  const [shooting, setShooting] = useState(false);
  const remove = useAction(async (id: string) => {
    const question = {
      title: t('report.removeQuestion'),
      message: t('report.removeDetail'),
      confirmLabel: t('common:remove'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    onChange(value.filter(other => other !== id));
    await localFiles.discard({id, type: 'jpg'});
  });
  return (
    <Field label={t('fields.photos')} hint={t('report.photosHint', {max: MAX_INCIDENT_PHOTOS})}>
      <PhotoGrid
        ids={value}
        onAdd={value.length < MAX_INCIDENT_PHOTOS ? () => setShooting(true) : undefined}
        onRemove={remove.run}
      />
      {shooting && (
        <PhotoCamera
          title={t('photo', {number: value.length + 1})}
          onClose={() => setShooting(false)}
          onPhoto={({id}) => {
            onChange([...value, id]);
            setShooting(false);
          }}
        />
      )}
    </Field>
  );
};

export default PhotosField;
