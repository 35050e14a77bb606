export * from './addOns';
export * from './protocol';
export * from './schemas';
