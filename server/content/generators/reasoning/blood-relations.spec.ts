import generator from './blood-relations.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';

const MALE_TERMS = ['father', 'son', 'brother', 'husband'];

/** A member of an unbounded family tree in which each couple has three sons and three daughters. */
class Person {
  constructor(isMale, birthFamily) {
    Object.assign(this, { isMale, birthFamily });
  }

  getBirthFamily() {
    if (!this.birthFamily) {
      this.birthFamily = new Person(true).getOwnFamily();
      this.birthFamily.children[this.isMale ? 0 : 3] = this;
    }
    return this.birthFamily;
  }

  getOwnFamily() {
    if (!this.ownFamily) {
      const spouse = new Person(!this.isMale);
      const family = { couple: [this, spouse] };
      family.children = [0, 1, 2, 3, 4, 5].map((index) => new Person(index < 3, family));
      this.ownFamily = spouse.ownFamily = family;
    }
    return this.ownFamily;
  }

  getRelatives(term) {
    const isBirthTerm = ['father', 'mother', 'brother', 'sister'].includes(term);
    const isCoupleTerm = ['father', 'mother', 'husband', 'wife'].includes(term);
    const family = isBirthTerm ? this.getBirthFamily() : this.getOwnFamily();
    return (isCoupleTerm ? family.couple : family.children).filter(
      (person) => person !== this && person.isMale === MALE_TERMS.includes(term),
    );
  }
}

function followRelation(origin, relationText) {
  return relationText
    .toLowerCase()
    .split('’s ')
    .reduce((persons, term) => persons.flatMap((person) => person.getRelatives(term)), [origin]);
}

const ALL_TERMS = [...MALE_TERMS, 'mother', 'daughter', 'sister', 'wife'];

/** Every assignment of distinct persons to the names that satisfies the statements. */
function listModels(statements, model) {
  const next = statements.find(([subject, , origin]) => !model[subject] !== !model[origin]);
  if (!next) return [model];
  const [subject, term, origin] = next;
  const candidates = model[origin]
    ? model[origin].getRelatives(term)
    : ALL_TERMS.flatMap((anyTerm) => model[subject].getRelatives(anyTerm)).filter((person) =>
        person.getRelatives(term).includes(model[subject]),
      );
  return candidates
    .filter((person) => !Object.values(model).includes(person))
    .flatMap((person) =>
      listModels(statements, { ...model, [model[origin] ? subject : origin]: person }),
    );
}

function isEntailed(statements, subject, relationText, origin) {
  const models = [true, false].flatMap((isMale) =>
    listModels(statements, { [origin]: new Person(isMale) }),
  );
  return (
    models.length > 0 &&
    models.every((model) => followRelation(model[origin], relationText).includes(model[subject]))
  );
}

function isEntailedByExpression(termsBySymbol, expression, relationText) {
  const tokens = expression.split(' ');
  const statements = tokens.flatMap((token, index) =>
    index % 2 === 1 ? [[tokens[index - 1], termsBySymbol[token], tokens[index + 1]]] : [],
  );
  return isEntailed(statements, tokens[0], relationText, tokens.at(-1));
}

verifyKeysByPrefix(generator, {
  statements: ({ statements, subject, origin }, option) =>
    isEntailed(statements, subject, option, origin),
  person: ({ statements, relation, origin }, option) =>
    isEntailed(statements, option, relation, origin),
  photograph: ({ chain, isOriginMale }, option) => {
    const speaker = new Person(isOriginMale);
    const describedPersons = followRelation(speaker, chain);
    const relatives = followRelation(speaker, option);
    return (
      describedPersons.length > 0 && describedPersons.every((person) => relatives.includes(person))
    );
  },
  coded: ({ termsBySymbol, expression }, option) =>
    isEntailedByExpression(termsBySymbol, expression, option),
  symbol: ({ termsBySymbol, expression, relation }, option) =>
    isEntailedByExpression(termsBySymbol, expression.replace('?', option), relation),
});
