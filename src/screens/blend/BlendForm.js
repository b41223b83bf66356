import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { SaveRecordButton } from '../../components/SaveRecordButton';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { MAX_COMPONENT_COUNT } from '../../domain/blend/blendRules';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BeanFields } from './BeanFields';
import { BlendHero } from './BlendHero';
import { formatBlendSummary } from './formatBlendSummary';
import { PriceBreakdown } from './PriceBreakdown';
import { PricingFields } from './PricingFields';
import { useBlendForm } from './useBlendForm';

export function BlendForm({ record }) {
  const navigation = useNavigation();
  const form = useBlendForm(record);
  const { inputs, fields, blend } = form;
  const canAddBean = inputs.beans.length < MAX_COMPONENT_COUNT;
  const statusText = blend ? formatBlendSummary(blend) : form.blockingMessage;
  useAnnouncement(statusText);

  const footer = (
    <>
      <SaveErrorNotice action={form.saveAction} />
      <AppText variant="smallStrong" color={blend ? 'text' : 'accent'} align="center">
        {statusText}
      </AppText>
      <SaveRecordButton form={form} isValid={blend !== null} onPress={form.saveBlend} />
    </>
  );

  return (
    <Screen
      title={record ? 'Edit blend' : 'Blend builder'}
      action={
        !record && (
          <IconButton
            icon="bookmarks-outline"
            label="Saved blends"
            onPress={() => navigation.navigate('SavedBlends')}
          />
        )
      }
      footer={footer}
    >
      <BlendHero
        blend={blend}
        sharePcts={fields.beans.map(({ share }) => share.value ?? 0)}
        remainderPct={form.remainderPct}
      />
      <TextField
        label="Blend name"
        placeholder={form.name}
        value={inputs.name}
        errorMessage={fields.name.errorMessage}
        onChangeText={(name) => form.updateInputs({ name })}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SectionHeader title="Beans" detail="Costs are for roasted coffee" />
      {inputs.beans.map((bean, index) => (
        <BeanFields key={bean.key} form={form} index={index} />
      ))}
      <Button
        label={canAddBean ? 'Add bean' : `A blend holds up to ${MAX_COMPONENT_COUNT} beans`}
        icon={canAddBean ? 'add' : undefined}
        variant="secondary"
        disabled={!canAddBean}
        onPress={form.addBean}
      />
      <Deferred>
        <SectionHeader title="Pricing" detail="Prices exclude tax" />
        <PricingFields form={form} />
        <PriceBreakdown blend={blend} />
        {!record && (
          <Button label="Start a new blend" variant="link" onPress={form.startNewBlend} />
        )}
      </Deferred>
    </Screen>
  );
}
