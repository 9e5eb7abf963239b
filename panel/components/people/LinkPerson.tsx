import {Button, Group} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {linkTransporterId, type Named, type Person} from '../../../domain/imports/people';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useAction} from '../../../src/hooks/useAction';
import Picker from '../controls/Picker';
import Status from '../Status';

interface Props {
  named: Named;
  candidates: Person[];
  suggested: Person | null;
}

/** Gives a file's Transporter ID to the person whom someone confirms it to be. */
const LinkPerson = ({named: {transporterId, name}, candidates, suggested}: Props): ReactNode => {
  const {t} = useTranslation('imports');
  const {confirm, toast} = useFeedback();
  const call = useCall();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const person = candidates.find(({id}) => id === chosenId) ?? suggested;

  const link = useAction(async ({id, displayName, transporterId: earlier}: Person) => {
    const params = {name: displayName, transporterId, earlier};
    const question = {
      title: t('unmatched.replace.title'),
      message: t('unmatched.replace.message', params),
      confirmLabel: t('unmatched.replace.confirm'),
    };
    if (earlier && !(await confirm(question))) return;
    await call(linkTransporterId, {memberId: id, transporterId});
    toast(t('unmatched.linked', params));
  });

  return (
    <Group gap="xs">
      <Picker
        aria-label={t('unmatched.whoIs', {name: name ?? transporterId})}
        placeholder={t('unmatched.choose')}
        data={candidates.map(({id, displayName}) => ({value: id, label: displayName}))}
        value={person?.id ?? null}
        onChange={setChosenId}
        flex="1 1 140px"
        maw={260}
      />
      <Button
        variant="light"
        disabled={!person}
        loading={link.busy}
        onClick={() => person && void link.run(person)}>
        {t('unmatched.link')}
      </Button>
      {person && person === suggested && (
        <Status tag tone="accent" label={t('unmatched.suggested')} />
      )}
    </Group>
  );
};

export default LinkPerson;
