import {matchLanguage, regionalTag} from '../../src/i18n/languages';

test.each([
  [['pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
  [['no'], 'nb'],
  [['nn_NO'], 'nb'],
  [['in-ID'], 'id'],
  [['cy-GB', 'fr-CA', 'de-DE'], 'fr'],
  [['fil-PH'], 'en'],
  [[], 'en'],
])('matchLanguage(%j) is %s', (preferredTags, expectedLanguage) => {
  expect(matchLanguage(preferredTags)).toBe(expectedLanguage);
});

test.each([
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['zh', ['zh-Hans-CN'], 'zh-CN'],
  ['de', ['en-US'], 'de'],
] as const)('regionalTag(%s, %j) is %s', (language, tags, expectedTag) => {
  expect(regionalTag(language, tags)).toBe(expectedTag);
});
