import { afterAll, onTestFinished, TestRunner } from 'vitest';

/** What a test opens ends with the test. What a file opens for all its tests ends with the file. */
export const atEnd = (cleanUp) => (TestRunner.getCurrentTest() ? onTestFinished : afterAll)(cleanUp);
