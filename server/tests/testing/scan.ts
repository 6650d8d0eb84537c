import { randomBytes } from 'node:crypto';
import { pngFile } from '../../../dev/testing/files';

/** An image whose bytes are unlike any other's. */
export function scanFile(size = 50_000, name = 'scan.png') {
  return { name, bytes: Buffer.concat([pngFile().bytes, randomBytes(size)], size) };
}
