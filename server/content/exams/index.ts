import { AGNIVEER } from './agniveer.js';
import { CTET } from './ctet.js';
import type { ExamDefinition } from './exam-definition.js';
import { IBPS_PO } from './ibps-po.js';
import { RRB_NTPC } from './rrb-ntpc.js';
import { SSC_CGL, SSC_CHSL, SSC_GD, SSC_MTS } from './ssc.js';
import { UP_POLICE } from './up-police.js';
import { UPSSSC_PET } from './upsssc-pet.js';

/** In display order. */
export const EXAMS: ExamDefinition[] = [
  SSC_CGL,
  SSC_CHSL,
  SSC_MTS,
  SSC_GD,
  RRB_NTPC,
  IBPS_PO,
  CTET,
  UP_POLICE,
  UPSSSC_PET,
  AGNIVEER,
];
