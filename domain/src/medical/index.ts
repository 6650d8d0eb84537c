export * from './appointments';
export * from './benefits';
export * from './leave';
export * from './leaveRules';
export * from './money';
export * from './providers';
export * from './slots';
