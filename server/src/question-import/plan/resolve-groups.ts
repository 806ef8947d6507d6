import { isEqual } from 'es-toolkit';
import { computeSha256 } from '../../common/hash.js';
import type { Executor } from '../../database/database.js';
import { formatStimulusCells } from '../parser/content-cells.js';
import { listGroupMembers, type BankQuestion } from './import-bank.repository.js';
import type { MatchedQuestion } from './match-questions.js';

const HASH_SUFFIX_LENGTH = 12;

/**
 * Returns the group id for each label. The id is the label, unless stored questions with another
 * stimulus have it: two files can both call a group "1".
 */
export async function resolveGroupIds(
  executor: Executor,
  questions: MatchedQuestion[],
): Promise<Map<string, string>> {
  const groups = new Map<string, MatchedQuestion[]>();
  for (const question of questions) {
    if (question.groupLabel) appendValue(groups, question.groupLabel, question);
  }
  const rewrittenIds = new Set(questions.map(({ stored }) => stored?.id));
  const storedGroupIds = questions.flatMap(({ stored }) => stored?.groupId ?? []);
  const absentMembers = new Map<string, BankQuestion[]>();
  for (const member of await listGroupMembers(executor, [...groups.keys(), ...storedGroupIds])) {
    if (!rewrittenIds.has(member.id)) appendValue(absentMembers, member.groupId ?? '', member);
  }
  const conflictsWithGroup = ({ content }: MatchedQuestion, groupId: string): boolean => {
    const member = absentMembers.get(groupId)?.[0];
    return !!member && !isEqual(formatStimulusCells(member.content), formatStimulusCells(content));
  };

  // Writing a changed stimulus would also change the members that the file does not show.
  for (const question of questions) {
    const { stored, groupLabel, source } = question;
    const leavesGroup = !groupLabel && source.header.hasColumn('group');
    if (stored?.groupId && !leavesGroup && conflictsWithGroup(question, stored.groupId)) {
      source.addError('group_incomplete', 'group');
    }
  }
  return new Map(
    Array.from(groups, ([label, [first]]) => {
      const suffix = computeSha256(JSON.stringify(formatStimulusCells(first.content)));
      const suffixedId = `${label}-${suffix.slice(0, HASH_SUFFIX_LENGTH)}`;
      const isSuffixed = first.stored?.groupId === suffixedId || conflictsWithGroup(first, label);
      return [label, isSuffixed ? suffixedId : label];
    }),
  );
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}
