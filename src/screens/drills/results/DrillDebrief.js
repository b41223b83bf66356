import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { Screen } from '../../../components/screen/Screen';
import { useServices } from '../../../context/services';
import { pruneResults } from '../../../domain/drills/results';
import { useCollection } from '../../../hooks/useCollection';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { createId } from '../../../storage/createId';
import { drillResultModel } from '../../../storage/models/drillResult';
import { DrillReport } from './DrillReport';
import { ReplayFooter } from './ReplayFooter';

/** Saves and shows the `outcome` (`{ tool, score, detail }`) of a drill that has just finished. */
export function DrillDebrief({ title, outcome, onReplay, onExit }) {
  const { haptics } = useServices();
  const collection = useCollection(drillResultModel);
  const [result] = useState(() => ({ ...outcome, id: createId(), at: new Date().toISOString() }));
  const saveAction = useAsyncAction(() =>
    collection.update((results) => pruneResults([...results, result]))
  );
  useUnsavedChangesGuard(saveAction.errorMessage !== null);

  const handleFinish = useEffectEvent(() => {
    saveAction.run();
    haptics.playNotification('success');
    AccessibilityInfo.announceForAccessibility(`Finished. You scored ${result.score}.`);
  });
  useEffect(() => handleFinish(), []);

  const footer = (
    <>
      <SaveErrorNotice action={saveAction} retryLabel="Save score" />
      <ReplayFooter replayLabel="Go again" onReplay={onReplay} onExit={onExit} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <DrillReport result={result} />
    </Screen>
  );
}
