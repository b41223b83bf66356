import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { useModelData } from '../../hooks/useCollection';
import { blendModel } from '../../storage/models/blend';
import { BlendForm } from './BlendForm';

/** `params.blendId` reopens a saved blend. */
export function BlendScreen({ params }) {
  const record = useModelData(blendModel).find(({ id }) => id === params.blendId);
  return params.blendId && !record ? <NotFoundScreen /> : <BlendForm record={record} />;
}
