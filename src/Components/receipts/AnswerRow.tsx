import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Answer} from '../../../domain/receipts/rollCall';
import {useFormat} from '../../hooks/useFormat';
import Avatar from '../Avatar';
import Icon from '../Icon';
import Row from '../Row';

/** One person in a list of who has acknowledged. */
const AnswerRow = ({answer: {displayName, receipt}}: {answer: Answer}): ReactNode => {
  const {t} = useTranslation('documents');
  const format = useFormat();
  return (
    <View role="group" aria-label={displayName}>
      <Row
        leading={<Avatar name={displayName} size={36} />}
        title={displayName}
        subtitle={
          receipt
            ? t('receipt.given', {when: format.moment(receipt.acknowledgedAt)})
            : t('receipt.missing')
        }
        trailing={
          <Icon
            name={receipt ? 'checkmark-circle' : 'time-outline'}
            size={22}
            color={receipt ? 'success' : 'caution'}
          />
        }
      />
    </View>
  );
};

export default AnswerRow;
