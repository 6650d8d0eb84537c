export * from './caseRules';
export * from './cases';
export * from './keyDates';
export * from './messages';
export * from './procedures';
