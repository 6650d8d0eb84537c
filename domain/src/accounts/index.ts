export * from './audit';
export * from './home';
export * from './roles';
export * from './signIn';
export * from './users';
