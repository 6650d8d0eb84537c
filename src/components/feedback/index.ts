export * from './Awaited';
export * from './Blank';
export * from './Callout';
export * from './ConnectionBanner';
export * from './FaultBoundary';
export * from './ToastHost';
