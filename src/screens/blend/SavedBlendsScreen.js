import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/screen/Screen';
import { getBeanLabel } from '../../domain/blend/blendForm';
import { formatCount } from '../../domain/text/formatCount';
import { blendModel } from '../../storage/models/blend';
import { BlendDrawing } from './BlendDrawing';
import { formatBlendSummary } from './formatBlendSummary';
import { ShareRing } from './ShareRing';

const EMPTY_STATE = {
  drawing: <BlendDrawing />,
  title: 'No blends yet',
  message: 'Save a blend, and reprice it in seconds when your coffee costs change.',
  actionLabel: 'Build a blend',
};

function formatComponents(components) {
  return components
    .map(({ bean, sharePct }, index) => `${sharePct}% ${getBeanLabel(bean, index)}`)
    .join(', ');
}

function getSummary(blends) {
  return {
    overline: formatCount(blends.length, 'blend'),
    title: 'Your price list',
    text: 'Tap one to reprice it when costs change.',
  };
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
        getSummary={getSummary}
        getRowProps={getRowProps}
        getDeletePrompt={({ name }) => ({ title: `Delete “${name}”?` })}
      />
    </Screen>
  );
}
