import type { ReviewAction, Reviewer } from '../../lib/suggestions';

export interface ReviewProps {
  reviewer: Reviewer;
  dispatch: (action: ReviewAction) => void;
}
