import {Button, Code, Group, Select, Text} from '@mantine/core';
import {useEffect, useState, type ReactNode} from 'react';
import {ROLES} from '../../domain/access/permissions';
import {groupBy} from '../../domain/core/lists';
import {compareText} from '../../domain/core/text';
import Card from '../../panel/components/Card';
import {panelBeside} from '../localBackend';
import {askGateway} from '../page/askGateway';
import {PHONE_FRAME} from '../page/phoneFrame';
import {PASSWORD} from '../project';
import {ACCOUNTS_PATH, type AccountView, type ListedAccount} from './accountsView';
import MailControls from './MailControls';

/** The sample driver whose screens have something of everything. */
const FIRST_CHOICE = 'Marisol Vega';

function usePolled<Answer>(path: string | undefined, millis: number): Answer | undefined {
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => {
    if (!path) return undefined;
    // The page is served before the emulators are up, so a failure waits for the next round.
    const ask = (): void => void askGateway<Answer>(path).then(setAnswer, () => undefined);
    const timer = setInterval(ask, millis);
    ask();
    return () => clearInterval(timer);
  }, [path, millis]);
  return answer;
}

const keyOf = ({uid, company}: ListedAccount): string => `${company}/${uid}`;
const staffFirst = (a: ListedAccount, b: ListedAccount): number =>
  compareText(a.company, b.company) ||
  ROLES.indexOf(b.role) - ROLES.indexOf(a.role) ||
  compareText(a.name, b.name);

const AccountControls = (): ReactNode => {
  const accounts = usePolled<ListedAccount[]>(ACCOUNTS_PATH, 5000)?.toSorted(staffFirst) ?? [];
  const byKey = new Map(accounts.map(account => [keyOf(account), account]));
  const [key, setKey] = useState<string | null>(null);
  const chosen = byKey.get(key ?? '') ?? accounts.find(({name}) => name === FIRST_CHOICE);
  const path = chosen && `${ACCOUNTS_PATH}/${chosen.uid}`;
  const view = usePolled<AccountView>(path, 1500);
  return (
    <>
      <Card title="Accounts">
        <Select
          label="Sign in as"
          searchable
          allowDeselect={false}
          data={[...groupBy([...byKey.values()], each => each.company)].map(([group, people]) => ({
            group,
            items: people.map(each => ({value: keyOf(each), label: `${each.name} · ${each.role}`})),
          }))}
          value={chosen ? keyOf(chosen) : null}
          onChange={setKey}
        />
        {path && (
          <Group grow>
            <Button component="a" href={`${path}/enter`} target={PHONE_FRAME}>
              On the phone
            </Button>
            <Button
              component="a"
              variant="default"
              href={`${panelBeside(window.location.origin)}${path}/enter`}
              target="_blank">
              In the panel
            </Button>
          </Group>
        )}
        {view && (
          <Text size="sm" lh={1.9}>
            Or by hand: <Code>{view.email}</Code>{' '}
            {view.hasPassword ? <Code>{PASSWORD}</Code> : 'has no password yet, so ask for a link.'}
            {view.code && (
              <Text span display="block" inherit>
                Two-factor code: <Code fz="md">{view.code}</Code>
              </Text>
            )}
            {view.enrolmentCode && (
              <Text span display="block" inherit>
                Code for the setup key last shown: <Code fz="md">{view.enrolmentCode}</Code>
              </Text>
            )}
          </Text>
        )}
      </Card>
      <MailControls mail={view?.mail ?? []} />
    </>
  );
};

export default AccountControls;
