import { createTicker, type Ticker } from '@/services/moments/ticker';

import { defineStore } from './define-store';

export const tickerStore = defineStore<Ticker>(({ ports }) => createTicker(ports));
