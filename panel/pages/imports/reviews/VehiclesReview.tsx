import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {chunksOf} from '../../../../domain/core/lists';
import {compareText} from '../../../../domain/core/text';
import {importedValues} from '../../../../domain/imports/importedValues';
import {VANS_PER_CALL} from '../../../../domain/imports/rowLists';
import type {VehicleRow} from '../../../../domain/imports/vehicles/vehiclesFile';
import {importVehicles, planVehicles} from '../../../../domain/imports/vehicles/vehiclesPlan';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useVehicles} from '../../../../src/hooks/data/useDirectory';
import {useList} from '../../../../src/hooks/data/useList';
import {combine} from '../../../../src/lib/loadable';
import {Loaded} from '../../../components';
import ConfirmImport from '../components/ConfirmImport';
import PlanTable from '../components/PlanTable';
import Problems from '../components/Problems';
import type {ReviewProps, RunImport} from '../importReview';
import {sendInParts} from '../sendInParts';

const VehiclesReview = ({reading: {rows, problems}}: ReviewProps<VehicleRow>): ReactNode => {
  const {t} = useTranslation(['imports', 'fleet']);
  const call = useCall();
  const [replaceEdits, setReplaceEdits] = useState(false);
  const records = combine({
    vans: useVehicles(),
    imported: useList({collection: importedValues, where: [['kind', '==', 'vehicles']]}),
  });

  const run: RunImport = async showProgress => {
    const tally = await sendInParts(
      chunksOf(rows, VANS_PER_CALL),
      part => call(importVehicles, {rows: part, replaceEdits}),
      showProgress,
    );
    return {message: t('vehicles.done', tally), next: {label: t('vehicles.open'), to: '/vans'}};
  };

  return (
    <>
      <Problems problems={problems} />
      <Loaded source={records}>
        {data => (
          <>
            <PlanTable
              label={t('titles.vehicles')}
              entries={planVehicles({rows, replaceEdits}, data, row => row.vin).sort((a, b) =>
                compareText(a.after.label, b.after.label),
              )}
              columns={[
                {title: t('fields.label'), text: van => van.label},
                {title: t('fields.plate'), text: van => van.plate},
                {title: t('fields.vin'), text: van => van.vin},
                {title: t('fields.type'), text: van => van.type, wraps: true},
                {title: t('fields.status'), text: van => t(`fleet:statuses.${van.status}`)},
              ]}
              replaceEdits={replaceEdits}
              onReplaceEdits={setReplaceEdits}
            />
            <ConfirmImport label={t('vehicles.confirm')} disabled={rows.length === 0} run={run}>
              {t('vehicles.footnote')}
            </ConfirmImport>
          </>
        )}
      </Loaded>
    </>
  );
};

export default VehiclesReview;
