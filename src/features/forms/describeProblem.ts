import type { FieldProblem } from '../../domain/forms/fieldResult';

export function describeProblem(problem: FieldProblem): string {
  switch (problem.type) {
    case 'rejected':
      return problem.message || 'The form doesn’t accept this answer.';
    case 'ambiguousNumber':
      return `This could mean ${problem.candidates.map(Number).join(' or ')}. Type the one that you mean.`;
    case 'invalidDate':
      return `The form can’t read this date. Check it${problem.pattern && `, and type it as ${problem.pattern}`}.`;
    case 'calculationFailed':
      return 'The form couldn’t calculate this. Work it out and type it in.';
  }
}
