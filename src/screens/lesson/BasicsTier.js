import { useNavigation } from '@react-navigation/native';
import { createElement, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Deferred } from '../../components/Deferred';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { TOOLS } from '../../constants/tools';
import { DIAGRAM_MARKER } from '../../curriculum/lessonFormat';
import { loadDiagram } from '../../curriculum/lessons';
import { useIsPro } from '../../hooks/useEntitlement';
import { LessonMarkdown } from './LessonMarkdown';

function ToolLinks({ toolIds }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <ListCard>
      {TOOLS.filter((tool) => toolIds.includes(tool.id)).map((tool) => (
        <ListRow
          key={tool.id}
          icon={tool.icon}
          title={`Open the ${tool.title.toLowerCase()}`}
          subtitle={tool.summary}
          trailing={
            tool.isPro && !isPro ? <Pill label="Pro" icon="lock-closed" tone="accent" /> : null
          }
          // Tools link to lessons too, so a tool that is already open is reused.
          onPress={() => navigation.navigate(tool.routeName, undefined, { pop: true })}
        />
      ))}
    </ListCard>
  );
}

function LazyDiagram({ diagramId }) {
  return createElement(loadDiagram(diagramId));
}

/** The Basics text with its diagrams. Each diagram keeps its own state, so it re-renders alone. */
export function BasicsTier({ lesson }) {
  const [introText, ...followingTexts] = lesson.basics.split(DIAGRAM_MARKER);
  return (
    <>
      <LessonMarkdown text={introText} />
      <Deferred fallback={<View style={styles.reservedSpace} />}>
        {lesson.diagramIds.map((diagramId, index) => (
          <Fragment key={diagramId}>
            <LazyDiagram diagramId={diagramId} />
            <LessonMarkdown text={followingTexts[index]} />
          </Fragment>
        ))}
        {lesson.toolIds.length > 0 && <ToolLinks toolIds={lesson.toolIds} />}
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the next tier off the screen until the diagram arrives.
  reservedSpace: { height: 600 },
});
