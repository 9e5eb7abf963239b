import {createI18n, word} from '../../../src/i18n/createI18n';
import {resources} from '../../../src/i18n/resources';

const placeholdersByKey = (node, path = '') =>
  typeof node === 'string'
    ? [[path, (node.match(/{{.*?}}/g) ?? []).sort()]]
    : Object.entries(node).flatMap(([key, value]) => placeholdersByKey(value, `${path}.${key}`));

test.each(Object.keys(resources.en))('%s has the same keys and values to fill in Spanish', area => {
  expect(Object.fromEntries(placeholdersByKey(resources.es[area]))).toEqual(
    Object.fromEntries(placeholdersByKey(resources.en[area])),
  );
});

test('a person’s text stays text', () => {
  const name = '{{name}} $t(cancel) <b>';
  expect(word(createI18n('en'), 'home:greeting.morning', {name})).toBe(`Good morning, ${name}`);
});

test('dates and times in stored notices follow the reader’s language', () => {
  const worded = language =>
    word(createI18n('en'), 'home:nextShift', {date: '2027-01-10', start: '14:05'}, language);
  expect(worded('en')).toBe('Your next shift is Sun, Jan 10 at 2:05 PM');
  expect(worded('es')).toBe('Tu próximo turno: dom 10 ene, 2:05 p.m.');
});
