import { openEditor, openUntracedEditor, tapRadio, waitUntilFollowed } from './support/editor';
import { expect, test } from './support/fixtures';
import { dragOnMap, tapMap } from './support/mapGestures';

const BADGER_FORK = { x: 1440, y: 820 };
const ECHO_HALL = { x: 900, y: 640 };
const CONFLUENCE = { x: 930, y: 1160 };
const ON_SAND_PASSAGE = { x: 935, y: 915 };

test('a passage traced in two taps follows the survey and survives a restart', async ({
  page,
  preview,
}) => {
  await openUntracedEditor(page, preview);
  await tapMap(page, BADGER_FORK);
  await tapRadio(page, 'Entrance/exit');
  await tapRadio(page, 'Add passage');
  await tapMap(page, BADGER_FORK);
  await tapMap(page, CONFLUENCE);
  await waitUntilFollowed(page);
  await expect(page.getByText('Followed the passage.')).toBeVisible();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await preview.restart();
  // The straight line is 61 m; the shortest way along the drawn passages is about 115 m.
  await expect(page.getByText(/1[0-3]\d m traced/)).toBeVisible();
});

test('dragging a station changes the length of its passage', async ({ page, preview }) => {
  await openEditor(preview);
  await tapRadio(page, 'Edit');
  await tapRadio(page, 'Move');
  await tapMap(page, ECHO_HALL);
  await dragOnMap(page, ECHO_HALL, { x: 870, y: 400 });

  await tapRadio(page, 'Details');
  await tapMap(page, ON_SAND_PASSAGE);
  // The passage was 58 m, and its first segment grows from 16 m to 40 m.
  const lengthText = await page.getByLabel('Length', { exact: true }).inputValue();
  expect(Math.abs(Number(lengthText) - 82)).toBeLessThan(2);
});
