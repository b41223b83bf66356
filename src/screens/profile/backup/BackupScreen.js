import { usePreventRemove } from '@react-navigation/native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IntroCard } from '../../../components/IntroCard';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/screen/Screen';
import { useDialogs } from '../../../context/dialogs';
import { useServices } from '../../../context/services';
import { formatLongDate } from '../../../domain/dates/formatDate';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { getUserData } from '../../../storage/backup/exportBackup';
import { ContentsTable } from './ContentsTable';
import { countContents } from './countContents';
import { useBackup } from './useBackup';

const EXPORT_INTRO = {
  icon: 'archive-outline',
  title: 'Take it with you',
  text: "There's no cloud copy. Keep your records and photos in one file, ready for a new phone.",
};

function describeRestore(backup) {
  return {
    icon: 'swap-horizontal-outline',
    title: `Backup from ${formatLongDate(backup.createdAt)}`,
    text: "Restoring replaces everything on this phone with what's in the file. Your subscription isn't affected.",
  };
}

function Actions({ progress, backup, shareBackup, pickBackup, confirmRestore, cancelRestore }) {
  if (progress) {
    return (
      <Card>
        <AppText variant="smallStrong">{progress.label}</AppText>
        <ProgressBar fraction={progress.fraction} />
      </Card>
    );
  }
  if (backup) {
    // Cancel takes the position of "Restore from a file", so a repeated tap cannot replace data.
    return (
      <>
        <Button label="Replace my data" variant="danger" onPress={confirmRestore} />
        <Button label="Cancel" variant="secondary" onPress={cancelRestore} />
      </>
    );
  }
  return (
    <>
      <Button label="Export a backup" icon="share-outline" onPress={shareBackup} />
      <Button label="Restore from a file" variant="secondary" onPress={pickBackup} />
    </>
  );
}

export function BackupScreen() {
  const { storage } = useServices();
  const { showToast } = useDialogs();
  const state = useBackup();
  const { progress, notice, backup } = state;
  useAnnouncement(progress?.label);
  useKeepAwake(progress !== null);
  usePreventRemove(progress !== null, () => showToast('One moment. This is still running.'));

  const intro = backup ? describeRestore(backup) : EXPORT_INTRO;
  const columns = [{ title: 'On this phone', rows: countContents(getUserData(storage)) }];
  if (backup)
    columns.push({
      title: 'In the file',
      rows: countContents(backup.dataByModel, backup.photoEntries.length),
    });

  const footer = (
    <>
      {notice && <Notice {...notice} isAnnounced />}
      <Actions {...state} />
    </>
  );

  return (
    <Screen title="Backup" footer={footer}>
      <IntroCard {...intro} />
      <ContentsTable columns={columns} />
    </Screen>
  );
}
