export * from './calendar';
export * from './dateText';
export * from './fields';
export * from './hints';
export * from './paging';
export * from './problem';
export * from './text';
export * from './zone';
