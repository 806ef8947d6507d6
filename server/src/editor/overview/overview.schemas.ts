import { z } from 'zod';

export const overviewSchema = z
  .object({
    publishedQuestionCount: z.int(),
    draftQuestionCount: z.int(),
    reportedQuestionCount: z.int(),
    mockCount: z.int(),
    misfitMockCount: z
      .int()
      .describe('Published or scheduled mocks that do not fit their pattern.'),
    scheduledLiveExamCount: z.int(),
  })
  .meta({ id: 'EditorOverview' });
export type Overview = z.infer<typeof overviewSchema>;
