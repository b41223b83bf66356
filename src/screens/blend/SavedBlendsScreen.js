import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/screen/Screen';
import { getBeanLabel } from '../../domain/blend/blendForm';
import { blendModel } from '../../storage/models/blend';
import { formatBlendSummary } from './formatBlendSummary';
import { ShareRing } from './ShareRing';

const EMPTY_STATE = {
  icon: 'pie-chart-outline',
  title: 'No blends yet',
  message: 'Save a blend, and reprice it in seconds when your coffee costs change.',
  actionLabel: 'Build a blend',
};

function formatComponents(components) {
  return components
    .map(({ bean, sharePct }, index) => `${sharePct}% ${getBeanLabel(bean, index)}`)
    .join(', ');
}

export function SavedBlendsScreen({ navigation }) {
  function getRowProps(blend) {
    return {
      title: blend.name,
      subtitle: `${formatComponents(blend.components)}\n${formatBlendSummary(blend)}`,
      leading: <ShareRing sharePcts={blend.components.map(({ sharePct }) => sharePct)} size={48} />,
      onPress: () => navigation.navigate('Blend', { blendId: blend.id }),
    };
  }

  return (
    <Screen title="Saved blends" isScrollable={false}>
      <RecordList
        model={blendModel}
        emptyState={EMPTY_STATE}
        getRowProps={getRowProps}
        getDeletePrompt={({ name }) => ({ title: `Delete “${name}”?` })}
      />
    </Screen>
  );
}
