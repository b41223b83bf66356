import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { SaveRecordButton } from '../../components/SaveRecordButton';
import { Screen } from '../../components/screen/Screen';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../constants/theme';
import { CUPPING_ATTRIBUTES, formatCuppingTotal } from '../../domain/cupping/cuppingScore';
import { AttributeSlider } from './AttributeSlider';
import { CuppingHero } from './CuppingHero';
import { useCuppingForm } from './useCuppingForm';

// The sliders that show on a phone below the chart and the name.
const INITIAL_SLIDER_COUNT = 3;

export function CuppingForm({ session, shouldCloseOnSave }) {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const form = useCuppingForm({ session, shouldCloseOnSave });
  const { inputs, setInputs, sampleName, notes, total, lastSavedSession } = form;
  const openHistory = () => navigation.navigate('CuppingHistory');

  async function handleSave() {
    if (!(await form.saveSession())) return;
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const sliders = CUPPING_ATTRIBUTES.map((attribute) => (
    <AttributeSlider
      key={attribute.id}
      attribute={attribute}
      score={inputs.scores[attribute.id]}
      onChange={form.setScore}
    />
  ));

  const footer = (
    <>
      <SaveErrorNotice action={form.saveAction} />
      <Row gap={SPACING.lg} canWrap>
        <View accessible style={styles.total}>
          <AppText variant="caption" color="textMuted">
            Total
          </AppText>
          <AppText variant="number">{formatCuppingTotal(total)}</AppText>
        </View>
        <SaveRecordButton
          form={form}
          isValid={!sampleName.errorMessage && !notes.errorMessage}
          onPress={handleSave}
          style={styles.saveButton}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={session ? 'Edit cupping' : 'Cupping form'}
      action={
        !shouldCloseOnSave && (
          <IconButton icon="time-outline" label="Past sessions" onPress={openHistory} />
        )
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      {form.isSaved && lastSavedSession && !shouldCloseOnSave ? (
        <Notice
          tone="success"
          message={`${lastSavedSession.sampleName} is saved with ${formatCuppingTotal(lastSavedSession.total)} points. The form is ready for your next sample.`}
          actionLabel="See past sessions"
          onAction={openHistory}
        />
      ) : null}
      <CuppingHero sampleName={sampleName.value} scores={inputs.scores} total={total} />
      <TextField
        label="Sample name"
        placeholder="Origin, lot or table code"
        value={inputs.sampleName}
        errorMessage={sampleName.errorMessage}
        onChangeText={(text) => setInputs({ ...inputs, sampleName: text })}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {sliders.slice(0, INITIAL_SLIDER_COUNT)}
      <Deferred>
        {sliders.slice(INITIAL_SLIDER_COUNT)}
        <TextField
          label="Notes"
          placeholder="What do you taste, hot and as it cools?"
          multiline
          value={inputs.notes}
          errorMessage={notes.errorMessage}
          onChangeText={(text) => setInputs({ ...inputs, notes: text })}
        />
        <AppText variant="caption" color="textMuted">
          Based on the Specialty Coffee Association’s 2004 form. The total adds 30 points for
          uniformity, clean cup and sweetness, so it suits coffees with no defects.
        </AppText>
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: 80 },
  saveButton: { flexGrow: 1 },
});
