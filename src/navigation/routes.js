import { assistantRoutes } from '../screens/assistant/routes';
import { blendRoutes } from '../screens/blend/routes';
import { calculatorRoutes } from '../screens/calculator/routes';
import { certificateRoutes } from '../screens/certificate/routes';
import { checkRoutes } from '../screens/check/routes';
import { converterRoutes } from '../screens/converter/routes';
import { cuppingRoutes } from '../screens/cupping/routes';
import { drillRoutes } from '../screens/drills/routes';
import { examRoutes } from '../screens/exam/routes';
import { labRoutes } from '../screens/lab/routes';
import { learnRoutes } from '../screens/learn/routes';
import { legalRoutes } from '../screens/legal/routes';
import { lessonRoutes } from '../screens/lesson/routes';
import { profileRoutes } from '../screens/profile/routes';
import { reviewRoutes } from '../screens/reviews/routes';
import { timerRoutes } from '../screens/timer/routes';
import { toolRoutes } from '../screens/tools/routes';
import { upgradeRoutes } from '../screens/upgrade/routes';

/**
 * Every screen. A route has:
 * - `name`, `path` (its deep link, if any) and `getComponent()`, which loads it on first use.
 * - `tabIcon` if it is a tab; otherwise `tabName`, the tab that Back leads to after a deep link.
 * - `models`, which must load before it renders, and `optionalModels`, which may fail to.
 * - `requiresPro(params)`, if it can be locked, and `isAlwaysDark`.
 */
const ROUTES = [
  ...learnRoutes,
  ...lessonRoutes,
  ...checkRoutes,
  ...certificateRoutes,
  ...toolRoutes,
  ...calculatorRoutes,
  ...timerRoutes,
  ...converterRoutes,
  ...cuppingRoutes,
  ...blendRoutes,
  ...drillRoutes,
  ...labRoutes,
  ...reviewRoutes,
  ...assistantRoutes,
  ...profileRoutes,
  ...examRoutes,
  ...upgradeRoutes,
  ...legalRoutes,
  {
    name: 'NotFound',
    path: '*',
    tabName: 'Learn',
    getComponent: () => require('../components/screen/NotFoundScreen').NotFoundScreen,
  },
];

export const TAB_ROUTES = ROUTES.filter((route) => route.tabIcon);
export const STACK_ROUTES = ROUTES.filter((route) => !route.tabIcon);

export function getRouteModels({ models = [], optionalModels = [] }) {
  return [...models, ...optionalModels];
}

export const STARTUP_MODELS = getRouteModels(TAB_ROUTES[0]);
