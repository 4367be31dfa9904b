export * from './parseSessionPayload';
export * from './parseWriteOperation';
export * from './partnerRules';
export * from './RefusalError';
export * from './toSessionPayload';
