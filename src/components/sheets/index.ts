export * from './FilterChip';
export * from './LookupChip';
export * from './Menu';
export * from './OptionRows';
export * from './PickerSheet';
export * from './Sheet';
export * from './SheetHost';
export * from './useConfirm';
