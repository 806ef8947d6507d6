import generator from './graphs.js';
import { verifyDataKeys } from './support/data-verifier.test-support.js';

verifyDataKeys(generator);
