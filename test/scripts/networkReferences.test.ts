import { findNetworkReferences } from '../../scripts/native/networkReferences';

test.each([
  ['fetch(uri);', 'fetch'],
  ['globalThis.fetch(uri);', 'fetch'],
  ['new WebSocket(uri);', 'WebSocket'],
  ["import { uploadFiles } from '@dr.pogodin/react-native-fs';", 'uploadFiles'],
  ["<Image source={{ uri: 'https://example.com/a.png' }} />;", 'https://example.com/a.png'],
  ['const uri = `https://${host}/a.png`;', 'https://'],
])('reports %s', (sourceText, expected) => {
  expect(findNetworkReferences('module.tsx', sourceText)).toEqual([expected]);
});

test('ignores comments, prose and file URIs', () => {
  const sourceText = `// fetch https://example.com
    const text = 'Go and fetch help';
    const uri = 'file:///surveys/a.png';`;
  expect(findNetworkReferences('module.tsx', sourceText)).toEqual([]);
});
