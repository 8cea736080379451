import { expect, test } from './support/fixtures';
import { tapMap } from './support/mapGestures';
import {
  answerCrossings,
  ON_BADGER_RUN,
  openSuggestions,
  traceFromSeed,
} from './support/suggestions';

test('a cave suggested from one tap is reviewed, accepted and survives a restart', async ({
  page,
  preview,
}) => {
  await openSuggestions(page, preview);
  await traceFromSeed(page);
  await tapMap(page, ON_BADGER_RUN);
  await preview.tapButton('Drop');
  await preview.tapButton('Accept all');
  await answerCrossings(page, preview, 'They meet');
  await preview.tapButton('Add to map');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await preview.restart();
  // The remaining passages are 788 m in plan. The tracer adds some lines round boulders.
  await expect(page.getByText(/(7[5-9]|8\d|9\d)\d m traced/)).toBeVisible();
});
