import { useEffect, useState } from 'react';

import { useDialogs } from '../../../context/dialogs';
import { useServices } from '../../../context/services';
import { formatCount } from '../../../domain/text/formatCount';
import { exportBackup } from '../../../storage/backup/exportBackup';
import { inspectBackup } from '../../../storage/backup/inspectBackup';
import { restoreBackup } from '../../../storage/backup/restoreBackup';

const SHARE_OPTIONS = {
  mimeType: 'application/zip',
  UTI: 'public.zip-archive',
  dialogTitle: 'Save your backup',
};

const REFUSALS_BY_CODE = {
  foreign: "That file isn't a Demitasse backup.",
  damaged: 'That backup is incomplete or damaged. Try copying it to this phone again.',
  newerVersion: 'That backup is from a newer Demitasse. Update the app, then try again.',
  tooLarge: 'That file is too large to be a Demitasse backup.',
  unexpectedPath: "That backup holds a file that doesn't belong in it.",
};

const EXPORT_TASK = {
  label: 'Packing your backup…',
  getErrorMessage: ({ code }) =>
    code === 'tooLarge'
      ? 'Your photos are more than the 4 GB that a backup holds. Remove some and try again.'
      : "We couldn't make the backup. Free up some space and try again.",
};
const INSPECT_TASK = {
  label: 'Checking the file…',
  getErrorMessage: ({ code }) =>
    `${REFUSALS_BY_CODE[code] ?? "We couldn't read that file."} Nothing was changed.`,
};
const RESTORE_TASK = {
  label: 'Restoring…',
  getErrorMessage: () =>
    "We couldn't restore the backup, so your data is as it was. Free up some space and try again.",
};

/** `progress` is `{ label, fraction }` while a task runs. `backup` is a validated, picked file. */
export function useBackup() {
  const services = useServices();
  const { showToast } = useDialogs();
  const [progress, setProgress] = useState(null);
  const [notice, setNotice] = useState(null);
  const [backup, setBackup] = useState(null);

  useEffect(() => () => services.files.deletePickedFile(), [services]);

  async function runTask({ label, getErrorMessage }, task) {
    const reportProgress = (fraction) => setProgress({ label, fraction });
    setNotice(null);
    reportProgress(0);
    try {
      await task(reportProgress);
    } catch (error) {
      setNotice({ tone: 'danger', message: getErrorMessage(error) });
    }
    setProgress(null);
  }

  const shareBackup = () =>
    runTask(EXPORT_TASK, async (reportProgress) => {
      const { uri, missingPhotoCount } = await exportBackup(services, reportProgress);
      reportProgress(1);
      if (missingPhotoCount > 0) {
        setNotice({
          message: `The backup has everything except ${formatCount(missingPhotoCount, 'photo')} that we couldn't find.`,
        });
      }
      await services.share.shareFile(uri, SHARE_OPTIONS);
    });

  const pickBackup = () =>
    runTask(INSPECT_TASK, async (reportProgress) => {
      const file = await services.files.pickFile();
      if (file) setBackup(await inspectBackup(file, reportProgress));
    });

  const confirmRestore = () =>
    runTask(RESTORE_TASK, async (reportProgress) => {
      await restoreBackup(services, backup, reportProgress);
      setBackup(null);
      showToast('Backup restored');
    });

  function cancelRestore() {
    setBackup(null);
    setNotice(null);
  }

  return { progress, notice, backup, shareBackup, pickBackup, confirmRestore, cancelRestore };
}
