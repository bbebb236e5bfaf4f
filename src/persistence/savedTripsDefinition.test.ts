import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createPersistentValue } from './persistentValue';
import { reminderRecordsDefinition } from './reminderRecordsDefinition';
import { savedTripsDefinition } from './savedTripsDefinition';

// These texts are what phones hold. Never edit one: add a test for a new version.

test('opens saved trips of format version 1', () => {
  const text =
    '{"version":1,"data":[{"tripId":"T1","serviceDate":"2027-01-15","routeId":"R1","routeCode":"","directionLabel":"To C","startsAt":1800007200000,"lastCall":{"stopId":"C","name":"C","scheduled":1800014400000},"boarding":null,"alighting":{"stopId":"B","name":"B","scheduled":1800010800000,"reminder":{"leadMinutes":10,"createdAt":1800006600000}}}]}';
  const { stores } = createFakeStorage();
  stores.userData.set('savedTrips', text);
  expect(
    createPersistentValue(stores, savedTripsDefinition).getValue(),
  ).toEqual(JSON.parse(text).data);
});

test('opens reminder records of format version 1', () => {
  const text =
    '{"version":1,"data":{"2027-01-15/T1/alighting/10/1800006600000":{"triggerAt":1800010200000,"body":"Text"}}}';
  const { stores } = createFakeStorage();
  stores.cache.set('reminderRecords', text);
  expect(
    createPersistentValue(stores, reminderRecordsDefinition).getValue(),
  ).toEqual(JSON.parse(text).data);
});
