// Nothing here imports vitest, so the browser tests, the benchmarks and the demo can use it too.
export * from './client';
export * from './clock';
export * from './person';
export * from './photos';
export * from './server';
export * from './storage';
