export * from './fixtures';
export * from './sockets';
export * from './testServer';
