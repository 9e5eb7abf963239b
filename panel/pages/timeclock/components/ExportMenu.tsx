import {Button, Menu} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline} from 'react-icons/io5';
import {
  EXPORT_LAYOUTS,
  exportTimecards,
  type ExportLayout,
} from '../../../../domain/timeclock/callables';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useAction} from '../../../../src/hooks/useAction';
import {saveCsv} from '../../../lib/saveFile';
import type {WeekRow} from '../hooks/useWeekRows';

const ExportMenu = ({weekStart, rows}: {weekStart: string; rows: WeekRow[]}): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {confirm} = useFeedback();
  const call = useCall();

  const save = useAction(async (layout: ExportLayout) => {
    const count = rows.filter(row => !row.approval || row.exceptions.length > 0).length;
    const question = {
      title: t('export.unsettled', {count}),
      message: t('export.unsettledDetail'),
      confirmLabel: t('export.anyway'),
    };
    if (count > 0 && !(await confirm(question))) return;
    const {csv} = await call(exportTimecards, {weekStart, layout});
    saveCsv(`timecards-${weekStart}-by-${layout}.csv`, csv);
  });

  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button
          variant="default"
          leftSection={<IoDownloadOutline aria-hidden />}
          disabled={rows.length === 0}
          loading={save.busy}>
          {t('export.title')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {EXPORT_LAYOUTS.map(layout => (
          <Menu.Item key={layout} onClick={() => save.run(layout)}>
            {t(`export.${layout}`)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
};

export default ExportMenu;
