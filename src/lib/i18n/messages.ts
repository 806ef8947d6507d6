import enFiles from '@/locales/en.files.json';
import enBase from '@/locales/en.json';
import enBilling from '@/locales/en.billing.json';
import enEditor from '@/locales/en.editor.json';
import enLive from '@/locales/en.live.json';
import enQuestions from '@/locales/en.questions.json';
import enStudy from '@/locales/en.study.json';
import hiFiles from '@/locales/hi.files.json';
import hiBase from '@/locales/hi.json';
import hiBilling from '@/locales/hi.billing.json';
import hiEditor from '@/locales/hi.editor.json';
import hiLive from '@/locales/hi.live.json';
import hiQuestions from '@/locales/hi.questions.json';
import hiStudy from '@/locales/hi.study.json';

export const en = {
  ...enBase,
  ...enBilling,
  ...enEditor,
  ...enFiles,
  ...enLive,
  ...enQuestions,
  ...enStudy,
};
export const hi = {
  ...hiBase,
  ...hiBilling,
  ...hiEditor,
  ...hiFiles,
  ...hiLive,
  ...hiQuestions,
  ...hiStudy,
};
