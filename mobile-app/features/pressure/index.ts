export * from './services/pressure-service';
