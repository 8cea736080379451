import plist from '@expo/plist';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { readProjectFile, readProjectJson, resolveProjectPath } from '../project';

export const APPLICATION_ID = 'app.karstway';
export const ANDROID_MAIN = 'android/app/src/main';
export const IOS_APP = 'ios/Karstway';

export const appName = readProjectJson<{ name: string }>('app.json').name;
export const packageJson = readProjectJson<{
  version: string;
  dependencies: Record<string, string>;
}>('package.json');

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
}

type OrderedNode = Record<string, OrderedNode[]> & { ':@'?: Record<string, string> };

function convertNodes(nodes: OrderedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, ...content }) =>
    Object.entries(content)
      .filter(([name]) => name !== '#text')
      .map(([name, children]) => ({ name, attributes, children: convertNodes(children) })),
  );
}

function flattenElements(elements: XmlElement[]): XmlElement[] {
  return elements.flatMap(element => [element, ...flattenElements(element.children)]);
}

/** Throws if the XML file at `filePath` is not well-formed. */
export function readXmlText(filePath: string): string {
  const text = readProjectFile(filePath);
  const validation = XMLValidator.validate(text);
  assert(validation === true, `${filePath} is malformed: ${JSON.stringify(validation)}`);
  return text;
}

/** Returns the elements called `name`, at any depth, of the XML file at `filePath`. */
export function readXmlElements(filePath: string, name: string): XmlElement[] {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  const elements = flattenElements(convertNodes(parser.parse(readXmlText(filePath))));
  return elements.filter(element => element.name === name);
}

export function readPlist<Contents>(filePath: string): Contents {
  return plist.parse(readXmlText(filePath));
}

/** Returns the files under `directory` whose names match `pattern`, relative to the project root. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath));
}

export function assertFileExists(filePath: string, referrerPath: string): void {
  assert(existsSync(resolveProjectPath(filePath)), `${referrerPath} names a missing ${filePath}`);
}

export function assertFileContains(filePath: string, text: string): void {
  assert(readProjectFile(filePath).includes(text), `${filePath} does not contain ${text}`);
}
