import { getPostLink, splitPostText } from './postSegments';

const listLinks = text => splitPostText(text).flatMap(({ url }) => url ?? []);

test('links a bare domain over https, without the final full stop', () => {
  expect(listLinks('See example.org/changes.')).toEqual([
    'https://example.org/changes',
  ]);
});

test('links neither an email address nor another scheme', () => {
  expect(listLinks('help@example.org ftp://example.org/a')).toEqual([]);
});

test('keeps markup and line breaks as text', () => {
  const text = '<b>Closed</b> &amp;\nreopening';
  expect(
    splitPostText(text)
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});

test("omits the post's url when the text already links to it", () => {
  const url = 'https://example.org/a';
  expect(getPostLink({ url }, splitPostText(`See ${url}`))).toBeNull();
});

test("omits the post's url when it is not a web link", () => {
  expect(getPostLink({ url: 'tel:123' }, [])).toBeNull();
});
