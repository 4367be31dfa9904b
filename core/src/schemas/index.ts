export * from './fields';
export * from './parseInput';
export * from './payloads';
export * from './primitives';
