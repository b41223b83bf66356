import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { TabHeader } from '../../components/screen/TabHeader';
import { askAssistant, loadAssistantIndex } from '../../curriculum/assistant';
import { Answer } from './Answer';
import { QuestionBubble } from './Bubbles';
import { QuestionInput } from './QuestionInput';
import { Refusal, REFUSAL_TITLE } from './Refusal';
import { Welcome } from './Welcome';

// After the tab has drawn, and before the user can have read a suggestion or typed a question.
const INDEX_LOAD_DELAY_MS = 150;

export function AssistantScreen() {
  const scrollRef = useRef(null);
  // Only the latest exchange exists, and only in memory: questions are never stored.
  const [exchange, setExchange] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(loadAssistantIndex, INDEX_LOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function askQuestion(question) {
    const answer = askAssistant(question);
    setExchange({ question, answer });
    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(answer?.chunk.text ?? REFUSAL_TITLE);
  }

  const clearButton = exchange && (
    <IconButton icon="refresh" label="Start over" onPress={() => setExchange(null)} />
  );

  return (
    <Screen scrollRef={scrollRef} footer={<QuestionInput onAsk={askQuestion} />}>
      <TabHeader overline="Answers from your lessons" title="Assistant" action={clearButton} />
      {exchange ? (
        <>
          <QuestionBubble text={exchange.question} />
          {exchange.answer ? <Answer {...exchange.answer} /> : <Refusal onAsk={askQuestion} />}
        </>
      ) : (
        <Welcome onAsk={askQuestion} />
      )}
    </Screen>
  );
}
