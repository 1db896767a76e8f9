export { MemoryScheduler } from './memoryScheduler';
