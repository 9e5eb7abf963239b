import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {Banner} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useCompany} from '../../../context/CompanyContext';
import {useDevice} from '../../../context/DeviceContext';
import {usePhoneServices} from '../../../context/ServicesContext';
import {useFetched} from '../../../hooks/data/useFetched';
import {useColors} from '../../../hooks/useColors';
import {useErrorText} from '../../../hooks/useWording';
import {openFile} from '../../../services/files/openFile';

const Signature = ({id}: {id: string}): ReactNode => {
  const {t} = useTranslation('documents');
  const {files} = useDevice();
  const {scope, me} = useCompany();
  const services = usePhoneServices();
  const colors = useColors();
  const errorText = useErrorText();
  const {data: svg, error} = useFetched(`drawing/${id}`, async () =>
    files.readText(await openFile(services, scope, {id, type: 'svg'})),
  );
  if (!svg && error)
    return <Banner tone="neutral" message={t('record.noSignature')} detail={errorText(error)} />;
  return (
    <View
      accessible
      role="img"
      aria-label={t('record.signatureOf', {name: me.displayName})}
      style={[styles.paper, {backgroundColor: colors.paper, borderColor: colors.divider}]}>
      {svg ? <SvgXml xml={svg} width="100%" height="100%" /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  paper: {height: 130, borderWidth: 1, borderRadius: radius.control},
});

export default Signature;
