import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/IconButton';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { SaveRecordButton } from '../../components/SaveRecordButton';
import { Screen } from '../../components/screen/Screen';
import { formatDateTime } from '../../domain/dates/formatDate';

/** The frame of both tabs. It saves `measurement`, which is null while the inputs are invalid. */
export function LabFormScreen({ form, record, measurement, historyRouteName, children }) {
  const navigation = useNavigation();

  function saveMeasurement() {
    form.saveAction.run({ ...measurement, at: record?.at ?? new Date().toISOString() });
  }

  return (
    <Screen
      title={record ? formatDateTime(record.at) : 'Extraction lab'}
      action={
        !record && (
          <IconButton
            icon="time-outline"
            label="History"
            onPress={() => navigation.navigate(historyRouteName)}
          />
        )
      }
      footer={
        <>
          <SaveErrorNotice action={form.saveAction} />
          <SaveRecordButton
            form={form}
            label="Save result"
            isValid={measurement !== null}
            onPress={saveMeasurement}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
