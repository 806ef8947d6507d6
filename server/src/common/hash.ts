import { hash } from 'node:crypto';

export function computeSha256(text: string): string {
  return hash('sha256', text);
}
