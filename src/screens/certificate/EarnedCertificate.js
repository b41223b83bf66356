import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Confetti } from '../../components/Confetti';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Screen } from '../../components/screen/Screen';
import { TextField } from '../../components/TextField';
import { MODULES } from '../../curriculum/outline';
import {
  createCertificateId,
  formatIssueDate,
  readFullName,
} from '../../domain/certificate/certificate';
import { toLocalTimestamp } from '../../domain/dates/localDate';
import { createSeededRandom } from '../../domain/random/seededRandom';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { CertificatePreview } from './CertificatePreview';
import { useCertificateExport } from './useCertificateExport';

function createBlankCertificate(completedAt) {
  // Seeding with the completion time keeps the previewed ID the same until it is stored.
  const id = createCertificateId(createSeededRandom(Date.parse(completedAt)));
  return {
    id,
    fullName: '',
    issuedAt: toLocalTimestamp(completedAt),
    pdfPath: `Demitasse-certificate-${id}.pdf`,
  };
}

export function EarnedCertificate({ storedCertificate, completedAt }) {
  const navigation = useNavigation();
  const [certificate] = useState(() => storedCertificate ?? createBlankCertificate(completedAt));
  const [nameText, setNameText] = useState(certificate.fullName);
  const name = readFullName(nameText);
  const { shareAction, printAction } = useCertificateExport({
    ...certificate,
    fullName: name.value,
  });
  const isValid = name.value !== null;
  useUnsavedChangesGuard(isValid && name.value !== storedCertificate?.fullName);

  const footer = (
    <>
      <SaveErrorNotice action={shareAction.errorMessage ? shareAction : printAction} />
      <ButtonRow>
        <Button
          label="Print"
          icon="print-outline"
          variant="secondary"
          disabled={!isValid || shareAction.isPending}
          isLoading={printAction.isPending}
          onPress={() => printAction.run()}
        />
        <Button
          label="Share PDF"
          icon="share-outline"
          disabled={!isValid || printAction.isPending}
          isLoading={shareAction.isPending}
          onPress={() => shareAction.run()}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title="Certificate" footer={footer}>
      <View>
        <AppText
          variant="overline"
          color="accent"
          align="center"
        >{`${MODULES.length} of ${MODULES.length} modules passed`}</AppText>
        <AppText variant="display" role="heading" align="center">
          You earned it
        </AppText>
      </View>
      <View>
        <CertificatePreview
          fullName={name.value}
          dateText={formatIssueDate(certificate.issuedAt)}
          idText={`ID ${certificate.id}`}
        />
        {!storedCertificate && <Confetti />}
      </View>
      <TextField
        label="Full name"
        placeholder="As you'd like it printed"
        value={nameText}
        onChangeText={setNameText}
        errorMessage={nameText === '' ? null : name.errorMessage}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ListCard>
        <ListRow
          icon="school-outline"
          title="Request a proctored exam"
          subtitle="Assessed by a trainer"
          onPress={() => navigation.navigate('Exam')}
        />
      </ListCard>
      <AppText variant="caption" color="textMuted" align="center">
        A certificate of completion, not an accredited qualification.
      </AppText>
    </Screen>
  );
}
