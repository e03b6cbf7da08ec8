export { createMemoryKeyValue as createTestKeyValue } from '@/dev/cloud/memory-storage';
