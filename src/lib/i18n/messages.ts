import enBilling from '@/locales/en.billing.json';
import enBase from '@/locales/en.json';
import enLive from '@/locales/en.live.json';
import hiBilling from '@/locales/hi.billing.json';
import hiBase from '@/locales/hi.json';
import hiLive from '@/locales/hi.live.json';

export const en = { ...enBase, ...enBilling, ...enLive };
export const hi = { ...hiBase, ...hiBilling, ...hiLive };
