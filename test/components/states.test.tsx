import {fireEvent, screen} from '@testing-library/react-native';
import {Loaded, Text} from '../../src/Components';
import {renderInApp} from './support/renderInApp';

const loaded = (source, language?) =>
  renderInApp(<Loaded source={source}>{data => <Text>{data}</Text>}</Loaded>, language);

test('shows a labelled skeleton while loading', async () => {
  await loaded({status: 'loading'});
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeTruthy();
});

test('says in Spanish that access is denied, and offers no retry', async () => {
  await loaded({status: 'denied'}, 'es');
  expect(screen.getByText('No tienes acceso a esto')).toBeTruthy();
  expect(screen.queryByRole('button')).toBeNull();
});

test.each(['offline', 'error'])('offers another try when %s', async status => {
  const retry = jest.fn();
  await loaded({status, retry});
  await fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(retry).toHaveBeenCalledTimes(1);
});
