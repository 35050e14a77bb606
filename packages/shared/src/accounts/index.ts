export * from './links';
export * from './requests';
export * from './schemas';
