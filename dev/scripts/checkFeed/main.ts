import { readFeedDirectory } from '../../fixtures/readFeedDirectory';
import { runFeedCommand } from '../runFeedCommand';
import { checkFeed } from './checkFeed';
import { readExpectedAnswers } from './expectedAnswers';
import { listSchemaErrors } from './listSchemaErrors';

runFeedCommand('check:feed', directory => {
  const feed = readFeedDirectory(directory);
  // Printed first, because they explain a feed that the app refuses.
  listSchemaErrors(feed).forEach(line => console.log(line));
  const { lines, isSuccessful } = checkFeed(
    feed,
    readExpectedAnswers(directory),
  );
  console.log(lines.join('\n'));
  return isSuccessful;
});
