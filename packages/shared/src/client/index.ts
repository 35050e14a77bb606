// What the app and the portal share. The server uses only `tripTotals`, for the XLSX logbook.
export * from './addressBreaks';
export * from './appearance';
export * from './formatCache';
export * from './languages';
export * from './personColors';
export * from './remoteData';
export * from './requestError';
export * from './text';
export * from './tripTotals';
