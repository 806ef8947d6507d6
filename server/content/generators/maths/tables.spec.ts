import generator from './tables.js';
import { verifyDataKeys } from './support/data-verifier.test-support.js';

verifyDataKeys(generator);
