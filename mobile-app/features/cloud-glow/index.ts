export { glowSlice, savedGlow } from './glow-slice';
