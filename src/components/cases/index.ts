export * from './CaseCard';
export * from './KeyDateCard';
export * from './LawyerPickers';
