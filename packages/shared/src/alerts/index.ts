export * from './deliveries';
export * from './emergencyContacts';
export * from './push';
export * from './schemas';
