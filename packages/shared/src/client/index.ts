// What the app and the portal share, and the server does not need.
export * from './addressBreaks';
export * from './appearance';
export * from './formatCache';
export * from './languages';
export * from './personColors';
export * from './remoteData';
export * from './requestError';
export * from './text';
