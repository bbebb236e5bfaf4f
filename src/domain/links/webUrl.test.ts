import { getHostName } from './webUrl';

test.each([
  ['https://example.org', 'example.org'],
  ['HTTP://Example.org:8080/a', 'example.org'],
  ['https://a.example/p/@user', 'a.example'],
  ['https://bank.example@other.example/', 'other.example'],
  ['https://a.example\\@b.example', 'a.example'],
])('reads the host of %s as %s', (url, hostName) => {
  expect(getHostName(url)).toBe(hostName);
});

test.each([
  'tel:123',
  'file:///a',
  'waypost://stops',
  'https://',
  'example.org',
])('finds no web host in %s', url => {
  expect(getHostName(url)).toBeNull();
});
