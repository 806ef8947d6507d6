import enBase from '@/locales/en.json';
import enLive from '@/locales/en.live.json';
import hiBase from '@/locales/hi.json';
import hiLive from '@/locales/hi.live.json';

export const en = { ...enBase, ...enLive };
export const hi = { ...hiBase, ...hiLive };
