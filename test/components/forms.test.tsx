import {fireEvent, screen} from '@testing-library/react-native';
import {z} from 'zod';
import {requiredText} from '../../domain/core/fields';
import {Refusal} from '../../domain/core/refusal';
import {Banner, Button, FormText} from '../../src/Components';
import {useAction} from '../../src/hooks/useAction';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {renderInApp} from './support/renderInApp';

const NoteForm = ({onSave}) => {
  const {control, handleSubmit} = useSchemaForm(z.object({note: requiredText(5)}), {note: ''});
  const save = useAction(() => handleSubmit(values => onSave(values))(), {inline: true});
  return (
    <>
      <FormText control={control} name="note" label="Note" />
      <Banner tone="danger" message={save.error} />
      <Button label="Save" busy={save.busy} onPress={save.run} />
    </>
  );
};

async function submit(text) {
  await fireEvent.changeText(screen.getByLabelText('Note'), text);
  await fireEvent.press(screen.getByRole('button', {name: 'Save'}));
}

test.each([
  ['   ', 'This is required.'],
  ['too long', 'Use at most 5 characters.'],
])('"%s" is refused beside its field', async (text, message) => {
  const onSave = jest.fn();
  await renderInApp(<NoteForm onSave={onSave} />);
  await submit(text);
  expect(await screen.findByText(message)).toBeTruthy();
  expect(onSave).not.toHaveBeenCalled();
});

test('a refusal is shown in words, and the text stays', async () => {
  const {services} = await renderInApp(
    <NoteForm onSave={() => Promise.reject(new Refusal('common:errors.denied'))} />,
  );
  await submit('brake');
  expect(await screen.findByText("You don't have permission to do that.")).toBeTruthy();
  expect(screen.getByDisplayValue('brake')).toBeTruthy();
  expect(services.report).not.toHaveBeenCalled();
});

test('a fault is reported, and its message never shown', async () => {
  const fault = new Error('FirebaseError: internal');
  const {services} = await renderInApp(<NoteForm onSave={() => Promise.reject(fault)} />);
  await submit('brake');
  expect(await screen.findByText("That didn't work. Try again in a moment.")).toBeTruthy();
  expect(services.report).toHaveBeenCalledWith(fault);
});

test('a second tap while saving does nothing', async () => {
  const onSave = jest.fn(() => new Promise(() => undefined));
  await renderInApp(<NoteForm onSave={onSave} />);
  await submit('brake');
  await submit('brake');
  expect(onSave).toHaveBeenCalledTimes(1);
});
