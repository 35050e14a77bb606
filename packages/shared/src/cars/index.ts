export * from './defaultCar';
export * from './requests';
export * from './schemas';
export * from './status';
