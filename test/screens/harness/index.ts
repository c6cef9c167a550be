// First, because its mocks must be registered before the app is imported.
export * from './environment';
export * from './actions';
export * from './app';
export * from './calculators';
export * from './fixtures';
export * from './queries';
export * from './starts';
export * from './system';
