import type { Line } from '@/lib/script';
import { shifted } from '@/lib/text/edits';
import type { QuestionFinding } from '../../analysis/flow/questions';
import { editFix } from '../../fixes';
import type { Handler } from '../handler';
import { lastUnder, linesFrom, movedAbove } from './edits';

const namesIn = ({ code }: Line): string[] =>
  code.flatMap(({ expression }) =>
    expression.tokens
      .filter(({ type }, at, tokens) => type === 'name' && tokens[at + 1]?.type !== 'dot')
      .map(({ text }) => text),
  );

export const partedQuestion: Handler<QuestionFinding> = {
  code: 'broken_flow',
  describe({ section, origin, question, first, last }) {
    const spoken = new Set(section.lines.slice(question.index, first.index).flatMap(namesIn));
    const end = lastUnder(section, last);
    const changesQuestion = section.lines
      .slice(first.index, end.index + 1)
      .flatMap(namesIn)
      .some((name) => spoken.has(name));
    const edits = movedAbove(section, linesFrom(section, first, last), question).map((edit) => shifted(edit, origin));
    const title = `Move ${first === end ? 'the mutation' : 'these lines'} above the speech`;
    return {
      message: 'The game clears the speech above to run this mutation, and shows the menu on an empty balloon.',
      fixes: changesQuestion ? [] : [editFix(title, edits)],
    };
  },
};
