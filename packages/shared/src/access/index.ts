export * from './activity';
export * from './details';
export * from './requests';
export * from './resourceTypes';
export * from './rules';
export * from './schedule';
export * from './schemas';
