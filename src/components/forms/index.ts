export * from './ChoiceField';
export * from './DateField';
export * from './Field';
export * from './FormFrames';
export * from './SelectField';
export * from './SubmitBar';
export * from './TextField';
