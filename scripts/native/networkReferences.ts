import ts from 'typescript';

/** Network globals, and the calls of React Native and react-native-fs that reach the network. */
const NETWORK_IDENTIFIERS = [
  'EventSource',
  'WebSocket',
  'XMLHttpRequest',
  'downloadFile',
  'fetch',
  'openURL',
  'sendBeacon',
  'uploadFiles',
];
const REMOTE_URL_PATTERN = /^(https?|wss?):\/\//;

function isNetworkReference(node: ts.Node): node is ts.Identifier | ts.LiteralLikeNode {
  if (ts.isIdentifier(node)) {
    return NETWORK_IDENTIFIERS.includes(node.text);
  }
  const isText = ts.isStringLiteralLike(node) || ts.isTemplateHead(node);
  return isText && REMOTE_URL_PATTERN.test(node.text);
}

/** Returns each network identifier and remote URL literal in `sourceText`. */
export function findNetworkReferences(fileName: string, sourceText: string): string[] {
  const references: string[] = [];
  function visitNode(node: ts.Node): void {
    if (isNetworkReference(node)) {
      references.push(node.text);
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest));
  return references;
}
