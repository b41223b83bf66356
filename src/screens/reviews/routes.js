import { cuppingSessionModel } from '../../storage/models/cuppingSession';
import { reviewModel } from '../../storage/models/review';
import { reviewDraftModel } from '../../storage/models/reviewDraft';

const VIEWER_MODELS = {
  models: [reviewModel],
  optionalModels: [reviewDraftModel, cuppingSessionModel],
};

const EDITOR_ROUTE = {
  tabName: 'Reviews',
  models: [reviewModel, reviewDraftModel],
  optionalModels: [cuppingSessionModel],
  getComponent: () => require('./editor/ReviewEditorScreen').ReviewEditorScreen,
};

export const reviewRoutes = [
  {
    name: 'Reviews',
    path: 'reviews',
    tabIcon: 'cafe',
    ...VIEWER_MODELS,
    getComponent: () => require('./list/ReviewsScreen').ReviewsScreen,
  },
  { name: 'NewReview', path: 'reviews/new', ...EDITOR_ROUTE },
  { name: 'EditReview', path: 'reviews/:reviewId/edit', ...EDITOR_ROUTE },
  {
    name: 'Review',
    path: 'reviews/:reviewId',
    tabName: 'Reviews',
    ...VIEWER_MODELS,
    getComponent: () => require('./detail/ReviewScreen').ReviewScreen,
  },
  {
    name: 'ShareReview',
    path: 'reviews/:reviewId/share',
    tabName: 'Reviews',
    ...VIEWER_MODELS,
    getComponent: () => require('./share/ShareReviewScreen').ShareReviewScreen,
  },
];
