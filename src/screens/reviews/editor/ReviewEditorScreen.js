import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { useRecord } from '../../../hooks/useRecord';
import { reviewModel } from '../../../storage/models/review';
import { ReviewForm } from './ReviewForm';

/** Edits the review `params.reviewId`, or a new review if there is no such param. */
export function ReviewEditorScreen({ params: { reviewId } }) {
  const review = useRecord(reviewModel, reviewId);
  return reviewId && !review ? <NotFoundScreen /> : <ReviewForm review={review} />;
}
