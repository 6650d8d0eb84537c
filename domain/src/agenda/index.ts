export * from './agenda';
export * from './links';
export * from './notices';
export * from './reminders';
