import { getOffChartAngle } from '../../components/charts/controlChartGeometry';
import { Notice } from '../../components/Notice';
import { MAX_PLAUSIBLE_EY_PCT } from '../../domain/extraction/extractionYield';
import { getExtractionZone } from '../../domain/extraction/extractionZone';

export function ExtractionAdvice({ measurement }) {
  if (!measurement) {
    return (
      <Notice
        icon="flask-outline"
        message="Enter your refractometer’s TDS, the beverage and the dose to plot your brew."
      />
    );
  }
  if (measurement.eyPct > MAX_PLAUSIBLE_EY_PCT) {
    return (
      <Notice
        tone="danger"
        message={`Only about ${MAX_PLAUSIBLE_EY_PCT}% of coffee can dissolve. Check the TDS, and that you weighed the drink and not the water.`}
      />
    );
  }

  const { brewStyle } = measurement;
  return (
    <>
      {getOffChartAngle(brewStyle, measurement) !== null && (
        <Notice
          message={`This brew is off the ${brewStyle} chart. Check your numbers and the brew style.`}
        />
      )}
      <Notice icon="bulb-outline" message={getExtractionZone(measurement).advice} />
    </>
  );
}
