import { useContext } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RouteModelsContext } from '../../context/routeModels';
import { useCollection } from '../../hooks/useCollection';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getLoadErrorMessage } from '../../storage/errorMessages';
import { Notice } from '../Notice';

function DamageNotice({ collection }) {
  const acknowledgeAction = useAsyncAction(collection.acknowledgeDamage);
  const message = `Part of ${collection.model.label} couldn't be read. We kept everything else, and set a copy of the original aside on this phone.`;
  return (
    <Notice
      tone="danger"
      message={acknowledgeAction.errorMessage ?? message}
      actionLabel="Got it"
      onAction={acknowledgeAction.run}
    />
  );
}

function ModelNotice({ model, style }) {
  const collection = useCollection(model);
  const status = useStore(collection.store, (state) => state.status);
  const isDamaged = useStore(collection.store, (state) => state.isDamaged);

  if (status === 'ready' && !isDamaged) return null;
  return (
    <View style={style}>
      {isDamaged ? (
        <DamageNotice collection={collection} />
      ) : (
        <Notice
          tone="danger"
          message={getLoadErrorMessage(model, status)}
          actionLabel={status === 'readFailed' ? 'Try again' : null}
          onAction={collection.load}
        />
      )}
    </View>
  );
}

/** Reports each of the route's models that is damaged or could not be read. */
export function StorageNotices({ style }) {
  const models = useContext(RouteModelsContext);
  return models.map((model) => <ModelNotice key={model.name} model={model} style={style} />);
}
