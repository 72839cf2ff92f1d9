export * from './auth';
export * from './contact';
export * from './errors';
export * from './help';
export * from './research';
export * from './sync';
