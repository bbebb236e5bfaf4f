import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import escapeRegExp from 'lodash/escapeRegExp';
import sharp from 'sharp';
import { projectRoot } from '../scripts/checkNative/runCommand';

export function resolvePath(...segments: string[]): string {
  return path.resolve(projectRoot, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Returns the source without its line comments, so that a commented-out line does not count. */
export function readCode(filePath: string): string {
  return readText(filePath).replace(/^\s*(\/\/|# ).*$/gm, '');
}

/** Attributes become properties. Each element in `listNames` becomes an array. */
export function readXml(filePath: string, listNames: string[] = []) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => listNames.includes(name),
  }).parse(readText(filePath), true);
}

export function readImageMetadata(filePath: string) {
  return sharp(resolvePath(filePath)).metadata();
}

/** Matches text that contains each of `fragments`, in this order. */
export function matchInOrder(...fragments: string[]): RegExp {
  return new RegExp(fragments.map(escapeRegExp).join('[^]*'));
}
