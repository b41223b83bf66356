import { IconBadge } from '../../components/IconBadge';

const PASS_PROPS = { name: 'checkmark', color: 'success', background: 'successMuted' };
const FAIL_PROPS = { name: 'alert', color: 'danger', background: 'dangerMuted' };

export function OutcomeBadge({ hasPassed }) {
  return <IconBadge size={40} {...(hasPassed ? PASS_PROPS : FAIL_PROPS)} />;
}
