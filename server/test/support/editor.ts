import { beforeEach } from 'vitest';
import { ApiClient } from './api-client.js';
import { createTitle } from './factories.js';

class EditorClient extends ApiClient {
  getQuestion(questionId) {
    return this.get(`/editor/questions/${questionId}`);
  }

  createQuestion(chapter, fields = {}) {
    return this.call('POST', '/editor/questions', buildQuestionForm(chapter, fields));
  }

  /** Saves the question's form with `fields` changed. */
  async editQuestion(questionId, fields) {
    const question = await this.getQuestion(questionId);
    return this.call('PUT', `/editor/questions/${questionId}`, { ...question, ...fields });
  }

  setQuestionStatus(questionId, status) {
    return this.call('PUT', `/editor/questions/${questionId}/status`, { status });
  }

  getMock(mockId) {
    return this.get(`/editor/mocks/${mockId}`);
  }

  async listMockQuestionIds(mockId) {
    return listQuestionIds(await this.getMock(mockId));
  }

  async createFilledMock(examId, fields = {}) {
    const request = { examId, title: createTitle('New mock'), isFree: true, isReserved: false };
    const { id } = await this.call('POST', '/editor/mocks', { ...request, ...fields });
    return this.call('POST', `/editor/mocks/${id}/fill`, {});
  }

  /** Returns the exam's form after `changePattern` has modified its pattern. */
  async buildExamForm(examId, changePattern) {
    const exam = await this.get(`/editor/exams/${examId}`);
    changePattern(exam.pattern);
    return exam;
  }

  async editPattern(examId, changePattern) {
    const form = await this.buildExamForm(examId, changePattern);
    return this.call('PUT', `/editor/exams/${examId}`, form);
  }
}

/** Returns a client that is signed in as a new editor in each test. */
export function useEditor(server) {
  const editor = new EditorClient(server);
  beforeEach(async () => {
    const { userId, email, token } = await server.createUser({ isEditor: true });
    Object.assign(editor, { userId, email, token });
  });
  return editor;
}

export function buildQuestionForm(chapter, fields = {}) {
  return {
    topicId: chapter.topics[0].id,
    level: 'easy',
    sourceLang: 'both',
    stem: createTitle('New stem'),
    options: ['A', 'B', 'C', 'D'].map(createTitle),
    correctIndex: 0,
    solution: createTitle('New solution'),
    ...fields,
  };
}

export function listQuestionIds(editorMock) {
  return editorMock.sections.flatMap((section) => section.questions.map(({ id }) => id));
}
