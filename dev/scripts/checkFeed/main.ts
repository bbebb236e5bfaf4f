import { readFeedDirectory } from '../../fixtures/readFeedDirectory';
import { runFeedCommand } from '../runFeedCommand';
import { checkFeed } from './checkFeed';
import { readExpectedAnswers } from './expectedAnswers';

runFeedCommand('check:feed', directory => {
  const { lines, isSuccessful } = checkFeed(
    readFeedDirectory(directory),
    readExpectedAnswers(directory),
  );
  console.log(lines.join('\n'));
  return isSuccessful;
});
