export * from './alert-rules';
export { selectChangeHereText } from './pressure-texts';
