import { formatEntryTitles } from './formatEntryTitles';

test('shows the destination above a direction that differs from it', () => {
  expect(
    formatEntryTitles(
      { terminusName: 'Dundee Seagate', directionLabel: 'To Dundee' },
      'departure',
    ),
  ).toEqual({ title: 'Dundee Seagate', subtitle: 'To Dundee' });
});

test('uses one line for a direction that repeats the destination', () => {
  expect(
    formatEntryTitles(
      { terminusName: 'Bruges', directionLabel: 'To Bruges' },
      'departure',
    ),
  ).toEqual({ title: 'To Bruges', subtitle: '' });
});

test('shows the origin of an arrival above its direction', () => {
  expect(
    formatEntryTitles(
      { terminusName: 'Lyon', directionLabel: 'To Bruges' },
      'arrival',
    ),
  ).toEqual({ title: 'From Lyon', subtitle: 'To Bruges' });
});
