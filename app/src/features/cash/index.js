export { default as DayGate } from './DayGate';
