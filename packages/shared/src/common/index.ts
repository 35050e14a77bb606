export * from './duration';
export * from './errors';
export * from './fieldErrors';
export * from './geo';
export * from './inputs';
export * from './locale';
export * from './pagination';
export * from './serverInfo';
