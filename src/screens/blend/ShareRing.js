import { DonutChart } from '../../components/charts/DonutChart';
import { BEAN_COLORS } from './beanColors';

/** Shares under 100 leave a gap; shares over 100 are scaled to fit. */
export function ShareRing({ sharePcts, ...props }) {
  const fullRingPct = Math.max(
    100,
    sharePcts.reduce((sum, sharePct) => sum + sharePct, 0)
  );
  const segments = sharePcts.map((sharePct, index) => ({
    fraction: sharePct / fullRingPct,
    color: BEAN_COLORS[index],
  }));
  return <DonutChart segments={segments} {...props} />;
}
