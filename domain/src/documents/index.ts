export * from './documentRules';
export * from './fileTypes';
export * from './records';
