import { ScrollView } from 'react-native';

import { SpillDrawing } from '../components/drawings/SpillDrawing';
import { EmptyState } from '../components/EmptyState';
import { PAGE_MARGIN } from '../constants/theme';
import { createThemedStyles } from '../context/theme';

export function ErrorFallback({ onRestart }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        drawing={<SpillDrawing />}
        title="Something spilled"
        message="Demitasse hit a problem. Everything you saved is safe."
        actionLabel="Start again"
        onAction={onRestart}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: PAGE_MARGIN },
}));
