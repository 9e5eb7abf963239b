import {Button} from '@mantine/core';
import {useCallback, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../../src/hooks/useAction';
import {Page} from '../../components';
import {useUnsaved} from '../../hooks/useDiscardGuard';
import DropArea from './components/DropArea';
import FileCard from './components/FileCard';
import type {StartImport} from './components/FileContext';
import FileGuide from './components/FileGuide';
import {useDroppedFiles} from './hooks/useDroppedFiles';

const ImportPage = (): ReactNode => {
  const {t} = useTranslation('imports');
  const {files, opening, add, remove, finish} = useDroppedFiles();
  const ready = useRef(new Map<string, StartImport>());
  const [readyCount, setReadyCount] = useState(0);
  useUnsaved(readyCount > 0);

  const offer = useCallback((id: string, start: StartImport | null) => {
    if (start) ready.current.set(id, start);
    else ready.current.delete(id);
    setReadyCount(ready.current.size);
  }, []);

  // Later files may name the people of an earlier one, so a failure stops the rest.
  const importAll = useAction(async () => {
    for (const {id} of files) if ((await ready.current.get(id)?.()) === false) return;
  });

  return (
    <Page
      title={t('titles.import')}
      summary={t('summary')}
      actions={
        (readyCount > 1 || importAll.busy) && (
          <Button loading={importAll.busy} onClick={() => void importAll.run()}>
            {t('importAll', {files: readyCount})}
          </Button>
        )
      }>
      <DropArea compact={files.length > 0} busy={opening} onDrop={picked => void add(picked)} />
      {files.length === 0 && <FileGuide />}
      {files.map(file => (
        <FileCard
          key={file.id}
          dropped={file}
          onOffer={offer}
          onFinish={finish}
          onRemove={remove}
        />
      ))}
    </Page>
  );
};

export default ImportPage;
