export * from './requests';
export * from './rules';
export * from './schemas';
export * from './slots';
