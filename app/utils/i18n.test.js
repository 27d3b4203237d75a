import * as vocabulary from '@adult-dating-chat/rules/vocabulary';

import { errorText } from './errors';
import i18n from './i18n';

test('plurals work without Intl.PluralRules', () => {
  expect(Intl.PluralRules).toBeUndefined();
  i18n.addResources('en', 'test', { like_one: 'one like', like_other: '{{count}} likes' });
  const texts = [0, 1, 2].map((count) => i18n.t('test:like', { count }));
  expect(texts).toEqual(['0 likes', 'one like', '2 likes']);
});

test('every choice and group has a label', () => {
  const { GENDERS, INTENTIONS, INTERESTS, LIFESTYLE_TAGS, REPORT_REASONS } = vocabulary;
  const groups = Object.keys({ ...vocabulary.INTEREST_GROUPS, ...vocabulary.LIFESTYLE_GROUPS });
  const keys = [GENDERS, INTENTIONS, INTERESTS, LIFESTYLE_TAGS, REPORT_REASONS]
    .flat()
    .concat(groups.map((group) => `groups.${group}`));
  expect(keys.filter((key) => !i18n.exists(`vocabulary.${key}`))).toEqual([]);
});

test('an error that the app does not know still gets a sentence', () => {
  expect(errorText({ code: 'underage' })).toBe('You must be 18 or older');
  expect(errorText(new TypeError('internal detail'))).toBe('Something went wrong. Try again.');
});
