import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { useRecord } from '../../hooks/useRecord';
import { blendModel } from '../../storage/models/blend';
import { BlendForm } from './BlendForm';

/** `params.blendId` reopens a saved blend. */
export function BlendScreen({ params }) {
  const record = useRecord(blendModel, params.blendId);
  return params.blendId && !record ? <NotFoundScreen /> : <BlendForm record={record} />;
}
