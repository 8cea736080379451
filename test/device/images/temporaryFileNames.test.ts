import { isImportTemporaryFile } from '../../../src/device/images/temporaryFileNames';

const UUID = '3f2b8c1e-9d4a-4c7b-a1e0-5b6d7c8e9f00';

test.each([
  UUID,
  `${UUID}.JPEG`,
  `${UUID.toUpperCase()}.png`,
  `rn_image_picker_lib_temp_${UUID}.heic`,
  'nitro_image_4821.jpg',
  'VisionCamera_4821.jpg',
  'app.karstway-Inbox',
])('%s belongs to an import', name => {
  expect(isImportTemporaryFile(name)).toBe(true);
});

test.each(['image_cache', 'app.karstway', 'Snapshots', `${UUID}.db`])('%s does not', name => {
  expect(isImportTemporaryFile(name)).toBe(false);
});
