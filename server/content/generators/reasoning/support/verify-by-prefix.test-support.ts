import { verifyKeys } from '../../verify-keys.test-support.js';

/** Calls `verifyKeys`, giving each problem type the verifier whose name is a prefix of its id. */
export function verifyKeysByPrefix(generator, verifiers) {
  const prefixes = Object.keys(verifiers).sort((first, second) => second.length - first.length);
  const entries = generator.problemTypes.map(({ id }) => [
    id,
    verifiers[prefixes.find((prefix) => id.startsWith(prefix))],
  ]);
  verifyKeys(generator, Object.fromEntries(entries));
}
