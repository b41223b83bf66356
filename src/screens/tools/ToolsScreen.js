import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/screen/Screen';
import { TabHeader } from '../../components/screen/TabHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { RADIUS, SPACING } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { useIsPro } from '../../hooks/useEntitlement';
import { useIsLargeText } from '../../hooks/useIsLargeText';

function ToolTile({ tool, isLocked, onPress }) {
  const isLargeText = useIsLargeText();
  const Container = tool.isPro ? HeroCard : Card;
  return (
    <Container
      aria-label={isLocked ? `${tool.title}, needs Pro` : tool.title}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      <IconBadge name={tool.icon} style={styles.badge} />
      {isLocked && <Icon name="lock-closed" size={16} color="accent" style={styles.lock} />}
      <View>
        <AppText variant="bodyStrong" style={styles.title}>
          {tool.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {tool.summary}
        </AppText>
      </View>
    </Container>
  );
}

export function ToolsScreen({ navigation }) {
  const isPro = useIsPro();

  const renderGrid = (tools) => (
    <View style={styles.grid}>
      {tools.map((tool) => (
        <ToolTile
          key={tool.id}
          tool={tool}
          isLocked={tool.isPro && !isPro}
          onPress={() => navigation.navigate(tool.routeName)}
        />
      ))}
    </View>
  );

  return (
    <Screen>
      <TabHeader overline="Behind the bar" title="Tools" />
      {renderGrid(TOOLS.filter((tool) => !tool.isPro))}
      <SectionHeader title="Pro tools" />
      {renderGrid(TOOLS.filter((tool) => tool.isPro))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    width: '45%',
    minHeight: 128,
    gap: SPACING.lg,
    padding: 14,
    borderRadius: RADIUS.card,
  },
  wideTile: { width: '100%' },
  badge: { borderRadius: RADIUS.inner },
  lock: { position: 'absolute', top: 14, right: 14 },
  title: { fontSize: 15 },
});
