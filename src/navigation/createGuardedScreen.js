import { createElement } from 'react';

import { AlwaysDark } from '../components/AlwaysDark';
import { ModelGuard } from './ModelGuard';
import { ProGuard } from './ProGuard';
import { getRouteModels } from './routes';

function LazyScreen({ definition, ...props }) {
  return createElement(definition.getComponent(), props);
}

/** Returns the component for a route definition, behind its Pro and storage guards. */
export function createGuardedScreen(definition) {
  const allModels = getRouteModels(definition);

  return function GuardedScreen({ navigation, route }) {
    const params = route.params ?? {};
    const isProRequired = definition.requiresPro?.(params) ?? false;

    // New params mount a new screen, so neither access nor form state carries over.
    const screen = (
      <ProGuard key={JSON.stringify(params)} isProRequired={isProRequired}>
        <ModelGuard models={allModels} requiredModels={definition.models ?? []}>
          <LazyScreen definition={definition} navigation={navigation} params={params} />
        </ModelGuard>
      </ProGuard>
    );
    return definition.isAlwaysDark ? <AlwaysDark>{screen}</AlwaysDark> : screen;
  };
}
