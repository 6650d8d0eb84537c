// The entry of the isolated process that writes one workbook.
import { serveIsolated } from '../../isolation/serveIsolated';
import { writeSheet } from './writeSheet';

await serveIsolated(writeSheet);
