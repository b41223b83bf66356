import { ActivityIndicator, View } from 'react-native';

import { RouteModelsContext } from '../context/routeModels';
import { useServices } from '../context/services';
import { createThemedStyles, useTheme } from '../context/theme';
import { useModelStatuses } from '../hooks/useModelStatuses';

/** Loads `models` before `children` render, so a failed read never looks like an empty list. */
export function ModelGuard({ models, requiredModels, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { storage } = useServices();
  const statuses = useModelStatuses(models);

  if (statuses.includes('loading')) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.accent} />
      </View>
    );
  }

  const getStatus = (model) => statuses[models.indexOf(model)];
  const failedModel = requiredModels.find((model) => getStatus(model) !== 'ready');
  if (failedModel) {
    // Required here to keep its drawings out of startup.
    const { LoadFailureScreen } = require('./LoadFailureScreen');
    return (
      <LoadFailureScreen
        model={failedModel}
        status={getStatus(failedModel)}
        onRetry={() => storage.loadModels(models)}
      />
    );
  }

  return <RouteModelsContext value={models}>{children}</RouteModelsContext>;
}

const useStyles = createThemedStyles((colors) => ({
  loading: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
