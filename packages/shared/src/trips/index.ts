export * from './calculations';
export * from './dataExport';
export * from './driverDevices';
export * from './requests';
export * from './schemas';
export * from './totals';
