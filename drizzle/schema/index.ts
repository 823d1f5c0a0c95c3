export * from './audit';
export * from './calls';
export * from './contacts';
export * from './live-calls';
export * from './members';
export * from './organisations';
export * from './routing';
export * from './sign-ins';
