export * from './accounts';
export * from './agenda';
export * from './common';
export * from './documents';
export * from './insights';
export * from './legal';
export * from './medical';
export * from './spreadsheets';
