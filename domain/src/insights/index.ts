export * from './auditText';
export * from './overview';
export * from './search';
