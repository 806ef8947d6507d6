import enBilling from '@/locales/en.billing.json';
import enBase from '@/locales/en.json';
import enLive from '@/locales/en.live.json';
import enStudy from '@/locales/en.study.json';
import hiBilling from '@/locales/hi.billing.json';
import hiBase from '@/locales/hi.json';
import hiLive from '@/locales/hi.live.json';
import hiStudy from '@/locales/hi.study.json';

export const en = { ...enBase, ...enBilling, ...enLive, ...enStudy };
export const hi = { ...hiBase, ...hiBilling, ...hiLive, ...hiStudy };
